<resources>
    <string name="app_name">Village Walk</string>
</resources>
