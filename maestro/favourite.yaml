# Not yet run on a device. A favourite survives the app being killed.
# RESTAURANT is a name from the city's directory.
appId: ${APP_ID}
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible: "Dining.*"
    timeout: 60000
- tapOn: "Dining.*"
- tapOn: "Search restaurants"
- inputText: ${RESTAURANT}
- pressKey: Enter
# The card says more than the name, and the search field holds the name alone.
- tapOn: "${RESTAURANT}.+"
- tapOn: "Favourite"
- stopApp
- launchApp
- tapOn: "Dining.*"
- tapOn: "Favourites"
- assertVisible: "1 restaurant"
- assertVisible: "${RESTAURANT}.+"
