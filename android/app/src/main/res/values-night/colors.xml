<resources>
    <color name="accent">#1DA1F2</color>
    <color name="page">#000000</color>
</resources>
