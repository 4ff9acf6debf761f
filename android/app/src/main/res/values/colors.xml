<resources>
    <color name="primary">#FF8A3C</color>
    <color name="background">#FAF8F6</color>
</resources>
