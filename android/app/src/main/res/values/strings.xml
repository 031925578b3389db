<resources>
    <string name="app_name">Alento</string>
</resources>
