<resources>
    <!-- The background of src/theme/palettes.ts. -->
    <color name="app_background">#000000</color>
</resources>
