<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- These follow src/theme/palette.ts. -->
    <color name="canvas">#f9fafb</color>
    <color name="primary">#0f172a</color>
    <color name="link">#2563eb</color>
    <color name="launcher_background">#0f172a</color>
    <color name="notification_accent">@color/primary</color>
</resources>
