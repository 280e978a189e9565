appId: com.fourcount.app
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible: No playlists yet
    timeout: 30000
