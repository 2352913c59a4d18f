<resources>
    <string name="app_name">Havenline</string>
</resources>
