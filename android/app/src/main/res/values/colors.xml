<resources>
    <color name="background">#EEF4F2</color>
    <color name="primary">#0B6E67</color>
</resources>
