<resources>
  <color name="app_background">#f9fafb</color>
  <color name="app_primary">#4f46e5</color>
  <color name="icon_background">#4f46e5</color>
</resources>
