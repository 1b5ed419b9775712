<resources>
    <string name="app_name">Wanza</string>
</resources>
