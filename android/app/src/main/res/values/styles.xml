<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="BaseTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorPrimary">@color/primary</item>
        <item name="colorAccent">@color/primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- Visible until JavaScript draws the first screen. -->
        <item name="android:windowBackground">@drawable/splash</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />

</resources>
