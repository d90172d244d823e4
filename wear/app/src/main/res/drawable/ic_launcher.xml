<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#212825"
        android:pathData="M0,48 a48,48 0 1,0 96,0 a48,48 0 1,0 -96,0 Z" />
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:scaleX="0.66"
        android:scaleY="0.66">
        <path
            android:pathData="M48,10 V60"
            android:strokeColor="#F6F4EE"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M8,84 L27,66 L35,73 L48,60 L66,77 L73,71 L88,84"
            android:strokeColor="#8FC7A3"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#F6F4EE"
            android:pathData="M38,18 H68 L75,24 L68,30 H38 Z M56,40 H31 L26,44 L31,48 H56 Z"
            android:strokeColor="#F6F4EE"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
    </group>
</vector>
