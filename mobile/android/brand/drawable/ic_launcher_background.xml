<!-- Made by npm run make:icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp" android:height="108dp" android:viewportWidth="96" android:viewportHeight="96">
    <group android:translateX="0" android:translateY="0">
        <path android:pathData="M0 0H96V96H0Z">
            <aapt:attr name="android:fillColor">
                <gradient android:type="radial" android:centerX="48" android:centerY="48" android:gradientRadius="44.8"
                    android:startColor="#46221C" android:centerColor="#1D151B" android:endColor="#0B0F15" />
            </aapt:attr>
        </path>
    </group>
</vector>
