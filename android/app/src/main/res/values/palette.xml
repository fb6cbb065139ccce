<!-- Mirrors the light palette in theme/colors.ts. -->
<resources>
    <color name="palette_background">#FAF6F0</color>
    <color name="palette_surface">#FFFFFF</color>
    <color name="palette_border">#E4DACD</color>
    <color name="palette_foreground">#211813</color>
    <color name="palette_primary">#B4451A</color>
</resources>
