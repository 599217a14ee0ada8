<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later; backup_rules.xml has the same rule for earlier versions.
  The databases hold the learner's history, of which an anonymous learner has no other copy.
  Everything else stays out, including the downloaded lessons and the session token in files/.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
