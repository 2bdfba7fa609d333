<resources>
    <string name="app_name">Winnow</string>
    <string name="clean_link">Clean link</string>
</resources>
