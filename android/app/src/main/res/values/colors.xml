<resources>
    <color name="accent">#1A508C</color>
    <color name="bootsplash_background">#0D3B66</color>
    <color name="window_background">#F8FAFC</color>
</resources>
