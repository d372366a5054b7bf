<resources>
    <string name="app_name">Moggy</string>
</resources>
