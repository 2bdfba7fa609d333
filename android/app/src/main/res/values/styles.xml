<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="Theme.Winnow" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/window_background</item>
        <!-- Text inputs draw their own background, without the Material underline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="colorAccent">@color/primary</item>
    </style>

    <!-- Shown until MainActivity.onCreate. Android 12+ draws the launcher icon itself. -->
    <style name="Theme.Winnow.Launch">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/window_background</item>
        <item name="android:windowLightStatusBar">?attr/isLightTheme</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/window_background</item>
    </style>

</resources>
