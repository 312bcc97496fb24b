# Not yet run on a device. A favourite survives the app being killed. It uses the sample city's directory.
appId: org.example.localnews
---
- launchApp:
    clearState: true
- tapOn: "Dining.*"
- tapOn: "Search restaurants"
- inputText: "Daydream"
- pressKey: Enter
- tapOn: ".*Daydream Bakery.*"
- tapOn: "Favourite"
- stopApp
- launchApp
- tapOn: "Dining.*"
- tapOn: "Favourites"
- assertVisible: "1 restaurant"
- assertVisible: ".*Daydream Bakery.*"
