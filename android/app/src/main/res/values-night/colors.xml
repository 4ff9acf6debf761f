<resources>
    <color name="background">#14110F</color>
</resources>
