<resources>
    <string name="app_name">Paralela</string>
</resources>
