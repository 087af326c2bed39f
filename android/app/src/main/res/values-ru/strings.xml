<resources>
    <string name="stop">Остановить</string>
</resources>
