<resources>
    <string name="app_name">Hallday</string>
</resources>
