<resources>
    <string name="app_name">Afterglow</string>
</resources>
