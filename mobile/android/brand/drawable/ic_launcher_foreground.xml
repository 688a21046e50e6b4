<!-- Made by npm run make:icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp" android:height="108dp" android:viewportWidth="96" android:viewportHeight="96">
    <group android:translateX="24" android:translateY="24">
        <path android:pathData="M4 24a20 20 0 0 1 40 0a1.5 1.5 0 0 1 -1.5 1.5h-37A1.5 1.5 0 0 1 4 24ZM7.5 28.5h33a2 2 0 0 1 0 4h-33a2 2 0 0 1 0 -4ZM11.2 35.2h25.6a1.7 1.7 0 0 1 0 3.4h-25.6a1.7 1.7 0 0 1 0 -3.4ZM17.9 41.2h12.2a1.4 1.4 0 0 1 0 2.8h-12.2a1.4 1.4 0 0 1 0 -2.8Z">
            <aapt:attr name="android:fillColor">
                <gradient android:type="linear" android:startY="4" android:endY="44"
                    android:startColor="#FFC46B" android:centerColor="#FF7A3D" android:endColor="#F0456B" />
            </aapt:attr>
        </path>
    </group>
</vector>
