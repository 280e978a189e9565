appId: com.fourcount.app
name: Playback continues in the background
tags:
  - music-library
---
- runFlow: subflows/play-imported-track.yaml
- pressKey: home
- assertNotVisible: Close player
- launchApp:
    stopApp: false
- assertVisible: Close player
# Playback never resumes by itself, so a pause in the background would show Play here.
- assertVisible: Pause
