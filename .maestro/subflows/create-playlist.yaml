# Creates the playlist PLAYLIST_NAME. Starts and ends in Library.
appId: com.fourcount.app
---
- tapOn: New playlist
- assertVisible: Create
- inputText: ${PLAYLIST_NAME}
- pressKey: enter
- assertVisible: No tracks in this class yet
- tapOn: Back
