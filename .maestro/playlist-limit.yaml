# The device's store account must not own Ad-free.
appId: com.fourcount.app
name: A sixth playlist opens the Store
---
- runFlow: subflows/launch-empty-app.yaml
- runFlow: { file: subflows/create-playlist.yaml, env: { PLAYLIST_NAME: Monday } }
- runFlow: { file: subflows/create-playlist.yaml, env: { PLAYLIST_NAME: Tuesday } }
- runFlow: { file: subflows/create-playlist.yaml, env: { PLAYLIST_NAME: Wednesday } }
- runFlow: { file: subflows/create-playlist.yaml, env: { PLAYLIST_NAME: Thursday } }
- runFlow: { file: subflows/create-playlist.yaml, env: { PLAYLIST_NAME: Friday } }
- tapOn: New playlist
- assertVisible:
    id: product-ad_free
- tapOn: Back
- assertVisible: 5 playlists.*
