<?xml version="1.0" encoding="utf-8"?>
<!-- 288 dp is the size of a splash screen icon that has no background. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="29.5">
        <path
            android:fillColor="@color/primary"
            android:fillType="evenOdd"
            android:pathData="@string/cat_mark_path" />
    </group>
</vector>
