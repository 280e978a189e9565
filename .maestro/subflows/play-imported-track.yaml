# Imports fourcount-test.mp3 from the device's music library. Ends in Player, playing.
appId: com.fourcount.app
---
- runFlow: launch-empty-app.yaml
- tapOn: Import music
- tapOn: Music library.*
- scrollUntilVisible:
    element: fourcount-test.*
- tapOn: fourcount-test.*
- tapOn: Import 1 track
- extendedWaitUntil:
    visible: Import finished
    timeout: 60000
- tapOn: Done
- tapOn: Tracks
- tapOn:
    id: track-row
- assertVisible: Close player
- assertVisible: Pause
