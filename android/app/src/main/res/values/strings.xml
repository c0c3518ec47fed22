<resources>
  <string name="app_name">Todoku</string>
</resources>