<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground>
        <inset android:drawable="@drawable/brand_mark" android:inset="24%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/brand_mark" android:inset="24%" />
    </monochrome>
</adaptive-icon>
