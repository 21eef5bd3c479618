<resources>
    <color name="accent">#8FBDF5</color>
    <color name="window_background">#0B1624</color>
</resources>
