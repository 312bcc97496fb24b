# Not yet run on a device. A favourite survives the app being killed. It needs a city with restaurants.
appId: org.example.localnews
---
- launchApp:
    clearState: true
- tapOn: "Dining.*"
- tapOn:
    text: "Favourite\\b.*"
    index: 0
- stopApp
- launchApp
- tapOn: "Dining.*"
- tapOn: "Favourites"
- assertVisible: "1 restaurant"
