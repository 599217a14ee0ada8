<resources>
    <color name="background">#0C1616</color>
    <color name="primary">#5CC9BC</color>
</resources>
