<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@array/android_wear_capabilities">
    <!-- The watch finds the phone that has the app by this name. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>afterglow_phone</item>
    </string-array>
</resources>
