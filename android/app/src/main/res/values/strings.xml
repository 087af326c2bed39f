<resources>
    <string name="app_name" translatable="false">Towline</string>
    <string name="stop">Stop</string>
</resources>
