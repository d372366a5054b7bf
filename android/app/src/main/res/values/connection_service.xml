<resources>
    <string name="connection_channel_name">Background connection</string>
    <string name="connection_notification_title">Listening for your computer</string>
</resources>
