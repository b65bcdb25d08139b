<resources>
    <string name="app_name">Jamabaki</string>
</resources>
