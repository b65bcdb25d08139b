<resources>
    <string name="app_name">جمع باقی</string>
</resources>
