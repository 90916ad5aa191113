<resources>
    <string name="app_name">Turnout</string>
</resources>
