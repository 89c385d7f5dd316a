<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup="false" no longer stops a transfer to a new device. That would
     copy the refresh token, which AsyncStorage keeps in the files directory. The databases are
     excluded with it, since their sync state belongs to that session. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
