<resources>
    <string name="app_name" translatable="false">Afterglow</string>
</resources>
