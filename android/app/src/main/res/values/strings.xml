<resources>
    <string name="app_name">Tidypin</string>
</resources>
