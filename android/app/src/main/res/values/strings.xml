<resources>
    <string name="app_name">Tunefelt</string>
</resources>
