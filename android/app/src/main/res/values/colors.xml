<resources>
    <color name="background">#F3F4F6</color>
    <color name="primary">#047857</color>
    <color name="logo_background">#10B981</color>
</resources>
