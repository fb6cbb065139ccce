<shape xmlns:android="http://schemas.android.com/apk/res/android" android:shape="rectangle">
    <solid android:color="@color/palette_surface" />
    <stroke android:width="1dp" android:color="@color/palette_border" />
    <corners android:radius="14dp" />
    <padding android:left="1dp" android:top="8dp" android:right="1dp" android:bottom="8dp" />
</shape>
