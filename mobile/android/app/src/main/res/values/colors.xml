<!-- Made by npm run make:icons. -->
<resources>
    <color name="ember">#FF7A3D</color>
    <color name="page">#040507</color>
</resources>
