<resources>
    <color name="navy">#133E87</color>
    <color name="sky">#B1F0F7</color>
</resources>
