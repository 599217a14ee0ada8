<resources>
    <string name="app_name">קביעות</string>
    <!-- Channel names that the player libraries show in the system's notification settings -->
    <string name="playback_channel_name">השמעת שיעור</string>
    <string name="rntp_temporary_channel_name">הפעלת הנגן</string>
</resources>
