<resources>
    <string name="app_name">Draftside</string>
</resources>
