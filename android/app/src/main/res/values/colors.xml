<!-- The same names and values as in src/theme/colors.js. -->
<resources>
    <color name="brand">#27798D</color>
    <color name="page">#F4F7F8</color>
    <color name="primary">#27798D</color>
</resources>
