<resources>
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorAccent">@color/navy</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:statusBarColor">@android:color/white</item>
        <item name="android:windowBackground">@drawable/ground</item>
        <item name="android:windowLightStatusBar">true</item>
    </style>

    <style name="AppTheme.Launch">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
