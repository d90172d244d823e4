<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@array/android_wear_capabilities">
    <!-- The phone finds the watch app by this capability. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>shirube_watch</item>
    </string-array>
</resources>
