<resources>
  <color name="app_background">#0b0f17</color>
  <color name="app_primary">#818cf8</color>
</resources>
