<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background>
        <color android:color="#1C2531" />
    </background>
    <foreground android:drawable="@drawable/mark" />
</adaptive-icon>
