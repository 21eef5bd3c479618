<resources>
    <string name="app_name">Klarvo</string>
</resources>
