<resources>
    <color name="brand">#0a5227</color>
    <color name="accent">#0a5227</color>
    <color name="page">#ffffff</color>
</resources>
