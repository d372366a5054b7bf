<?xml version="1.0" encoding="utf-8"?>
<!-- Android uses only the alpha channel of a status bar icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@android:color/white"
        android:fillType="evenOdd"
        android:pathData="@string/cat_mark_path" />
</vector>
