<resources>
    <color name="primary">#FF8A3C</color>
    <color name="text_accent">#B84A00</color>
</resources>
