<resources>
    <color name="brand">#007D63</color>
    <color name="page">#FFFFFF</color>
</resources>
