<resources>
    <string name="stop">Зупинити</string>
</resources>
