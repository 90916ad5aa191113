<resources>
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorAccent">@color/text_accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <!-- Forced dark mode would invert a ticket's QR code. -->
        <item name="android:forceDarkAllowed">false</item>
    </style>
</resources>
