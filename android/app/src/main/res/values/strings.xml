<resources>
    <string name="app_name">Crispbook</string>
</resources>
