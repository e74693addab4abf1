<resources>
    <!-- The same values as in src/shared/constants/theme.ts. -->
    <color name="app_background">#0A1020</color>
    <color name="app_accent">#22D3FF</color>
</resources>
