<resources>
    <!-- The background of src/theme/palettes.ts. -->
    <color name="app_background">#F6F6F8</color>
</resources>
