# Not yet run on a device. The place in the playlist survives the app being killed.
appId: ${APP_ID}
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible: "Listen.*"
    timeout: 60000
- tapOn: "Listen.*"
- assertVisible: "Pause"
- tapOn: "Skip forward"
- assertVisible: '.*(2/|story 2 of )\d+.*'
- tapOn: "Pause"
- stopApp
- launchApp
- tapOn: '.*story 2 of \d+\. Open player'
- tapOn: "Play"
- assertVisible: "Pause"
