<resources>
    <string name="app_name">জমাবাকি</string>
</resources>
