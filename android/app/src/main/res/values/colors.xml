<!-- header, link and background of the light theme in src/theme/colors.ts. -->
<resources>
    <color name="navy">#1E3A8A</color>
    <color name="accent">#2563EB</color>
    <color name="window_background">#F1F5F9</color>
</resources>
