<resources>
    <string name="app_name">まちウォーク</string>
</resources>
