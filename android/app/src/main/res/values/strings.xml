<resources>
    <string name="app_name" translatable="false">Corsia</string>
</resources>
