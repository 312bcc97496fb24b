# Not yet run on a device. Android only: Maestro cannot switch flight mode on iOS.
# It needs a release build, since a development build loads its code over the network.
appId: ${APP_ID}
onFlowComplete:
  - setAirplaneMode: disabled
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible: "Listen.*"
    timeout: 60000
- extendedWaitUntil:
    notVisible: "Loading"
    timeout: 60000
- stopApp
- setAirplaneMode: enabled
- launchApp
- extendedWaitUntil:
    visible: "Offline – showing saved stories"
    timeout: 15000
- assertNotVisible: "No stories yet.*"
- tapOn: "Listen.*"
- assertVisible: "Pause"
