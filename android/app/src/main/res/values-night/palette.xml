<!-- Mirrors the dark palette in theme/colors.ts. -->
<resources>
    <color name="palette_background">#17120F</color>
    <color name="palette_surface">#241C17</color>
    <color name="palette_border">#40342B</color>
    <color name="palette_foreground">#F7F0E8</color>
    <color name="palette_primary">#F08E5C</color>
</resources>
