<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/palette_background</item>
        <item name="android:colorBackground">@color/palette_background</item>
        <item name="android:textColorPrimary">@color/palette_foreground</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorPrimary">@color/palette_primary</item>
        <item name="colorAccent">@color/palette_primary</item>
        <item name="spinnerStyle">@style/PickerStyle</item>
    </style>

    <style name="PickerStyle" parent="Widget.AppCompat.Spinner">
        <item name="android:popupBackground">@drawable/picker_popup_background</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="darkContentBarsStyle">false</item>
        <item name="bootSplashBackground">@color/bootsplash_background</item>
        <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
