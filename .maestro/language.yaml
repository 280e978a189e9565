appId: com.fourcount.app
name: The selected language applies at once and after a restart
---
- runFlow: subflows/launch-empty-app.yaml
- tapOn: Settings
- tapOn: Language.*
- tapOn: Deutsch
- assertVisible: Einstellungen
- launchApp
- assertVisible: Einstellungen
