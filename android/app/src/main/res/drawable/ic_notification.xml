<?xml version="1.0" encoding="utf-8"?>
<!-- The leaves of Logo.tsx. notificationChannels.ts refers to this file by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="-12" android:translateY="-12">
        <path android:fillColor="#FFFFFF" android:pathData="M48,46C35,37 35,23 48,15C61,23 61,37 48,46Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M48,50C61,59 61,73 48,81C35,73 35,59 48,50Z M46,48C37,61 23,61 15,48C23,35 37,35 46,48Z M50,48C59,35 73,35 81,48C73,61 59,61 50,48Z" />
    </group>
</vector>
