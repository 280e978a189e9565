appId: com.fourcount.app
name: The tempo changes unless it is locked
tags:
  - music-library
---
- runFlow: subflows/play-imported-track.yaml
- tapOn:
    text: Faster
    repeat: 6
    delay: 300
- assertVisible: 'Original .* \(\+6%\)'
- tapOn: Tempo lock
- assertVisible:
    text: Faster
    enabled: false
- tapOn: Tempo lock
- tapOn: Reset
- assertVisible: 'Original .* \(0%\)'
