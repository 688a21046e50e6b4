<resources>
    <string name="asking_phone">Asking your phone</string>
    <string name="done">Done</string>
    <string name="open_phone">Open the app on your phone</string>
    <string name="retry">Retry</string>
</resources>
