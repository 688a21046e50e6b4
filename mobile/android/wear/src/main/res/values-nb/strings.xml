<resources>
    <string name="asking_phone">Spør telefonen</string>
    <string name="done">Ferdig</string>
    <string name="open_phone">Åpne appen på telefonen</string>
    <string name="retry">Prøv igjen</string>
</resources>
