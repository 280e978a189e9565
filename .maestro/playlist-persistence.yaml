appId: com.fourcount.app
name: A playlist survives a restart
---
- runFlow: subflows/launch-empty-app.yaml
- runFlow:
    file: subflows/create-playlist.yaml
    env:
      PLAYLIST_NAME: Monday Step
- launchApp
- assertVisible: Monday Step.*
