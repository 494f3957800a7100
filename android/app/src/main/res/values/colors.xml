<!-- The names and values are those of src/theme/index.ts. -->
<resources>
    <color name="screen">#000000</color>
    <color name="progress">#E21810</color>
    <color name="gold">#F1D48D</color>
    <color name="text">#FFFFFF</color>
</resources>
