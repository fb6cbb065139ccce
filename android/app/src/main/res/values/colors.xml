<resources>
    <color name="bootsplash_background">#B4451A</color>
    <color name="ic_launcher_background">#B4451A</color>
</resources>
