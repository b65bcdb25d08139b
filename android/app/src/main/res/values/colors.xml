<!-- As in src/theme/colors.ts. -->
<resources>
    <color name="ground">#F5F6FF</color>
    <color name="accent">#B05500</color>
</resources>
