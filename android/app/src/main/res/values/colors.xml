<resources>
    <color name="app_background">#2B2B2B</color>
    <color name="app_primary">#25C088</color>
    <color name="launcher_background">#121212</color>
</resources>
