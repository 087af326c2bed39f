<resources>
    <color name="brand">#0A72B2</color>
    <color name="accent">#0A72B2</color>
    <color name="page">#FFFFFF</color>
</resources>
