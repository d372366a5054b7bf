<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- From Android 12, the system draws the launch screen. -->
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowBackground">@color/canvas</item>
        <item name="android:windowSplashScreenBackground">@color/canvas</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
    </style>
</resources>
