<resources>
    <color name="window_background">#0E1119</color>
    <color name="primary">#6EA4FF</color>
</resources>
