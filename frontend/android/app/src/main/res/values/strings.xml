<resources>
    <string name="app_name">Rookscout</string>
</resources>
