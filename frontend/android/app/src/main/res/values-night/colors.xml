<resources>
    <color name="accent">#3ecf6e</color>
    <color name="page">#0f1214</color>
</resources>
