<resources>
  <string name="app_name">Linefolio</string>
</resources>
