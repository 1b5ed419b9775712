<resources>
    <!-- colors.primary in src/styles/theme.ts -->
    <color name="primary">#007676</color>
</resources>
