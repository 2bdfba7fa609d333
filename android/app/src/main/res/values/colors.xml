<resources>
    <color name="window_background">#F4F6FA</color>
    <color name="primary">#1F5CE0</color>
</resources>
