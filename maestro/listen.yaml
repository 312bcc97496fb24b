# Not yet run on a device. The place in the playlist survives the app being killed.
appId: org.example.localnews
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible: "Listen.*"
    timeout: 20000
- tapOn: "Listen.*"
- assertVisible: "Pause"
- tapOn: "Skip forward"
- assertVisible: ".*(2/20|story 2 of 20).*"
- tapOn: "Pause"
- stopApp
- launchApp
- tapOn: ".*story 2 of 20. Open player"
- tapOn: "Play"
- assertVisible: "Pause"
