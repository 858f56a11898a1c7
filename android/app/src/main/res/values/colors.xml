<resources>
  <color name="page">#0F172A</color>
  <color name="primary">#5B5EE9</color>
</resources>
