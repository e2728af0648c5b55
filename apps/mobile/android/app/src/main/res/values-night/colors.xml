<resources>
    <color name="page">#111B21</color>
</resources>
