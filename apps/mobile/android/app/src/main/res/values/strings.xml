<resources>
    <string name="app_name">Chancery</string>
</resources>
