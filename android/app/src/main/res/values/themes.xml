<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/screen</item>
        <!-- Colours the text cursor and the selection handles. -->
        <item name="colorAccent">@color/gold</item>
        <!-- TextField draws its own border in place of the underline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_background</item>
    </style>
</resources>
