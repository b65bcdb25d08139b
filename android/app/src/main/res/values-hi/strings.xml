<resources>
    <string name="app_name">जमाबाकी</string>
</resources>
