<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="canvas">#101010</color>
    <color name="primary">#e2e8f0</color>
    <color name="link">#60a5fa</color>
</resources>
