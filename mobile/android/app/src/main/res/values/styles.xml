<resources>
    <style name="Theme.Afterglow" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/ember</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Afterglow.Launch" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/page</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="postSplashScreenTheme">@style/Theme.Afterglow</item>
    </style>
</resources>
