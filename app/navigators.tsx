import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createStaticNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { HEADLINE_FONT } from "@/constants/theme";
import DiningScreen from "@/src/components/dining/DiningScreen";
import RestaurantScreen from "@/src/components/dining/RestaurantScreen";
import EventScreen from "@/src/components/events/EventScreen";
import EventsScreen from "@/src/components/events/EventsScreen";
import AppInfoScreen from "@/src/components/more/AppInfoScreen";
import MoreScreen from "@/src/components/more/MoreScreen";
import PrivacyScreen from "@/src/components/more/PrivacyScreen";
import WidgetsScreen from "@/src/components/more/WidgetsScreen";
import ScreenFrame from "@/src/components/navigation/ScreenFrame";
import { platformStackOptions } from "@/src/components/navigation/stackOptions";
import TabBar, { tabOptions } from "@/src/components/navigation/TabBar";
import NewsScreen from "@/src/components/news/NewsScreen";
import NotificationsScreen from "@/src/components/notifications/NotificationsScreen";
import ListeningScreen from "@/src/components/player/ListeningScreen";
import ListenLink from "@/src/components/player/ListenLink";
import PlayerScreen from "@/src/components/player/PlayerScreen";
import ReaderScreen from "@/src/components/reader/ReaderScreen";
import ReportScreen from "@/src/components/reports/ReportScreen";
import SearchScreen from "@/src/components/search/SearchScreen";
import WeatherScreen from "@/src/components/weather/WeatherScreen";

const OWN_HEADER = { headerShown: false };

const Tabs = createBottomTabNavigator({
  screenOptions: tabOptions,
  screenLayout: ({ children }) => <ScreenFrame>{children}</ScreenFrame>,
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    News: { screen: NewsScreen, linking: "news" },
    Events: { screen: EventsScreen, linking: "events" },
    Weather: { screen: WeatherScreen, linking: "weather" },
    Dining: { screen: DiningScreen, linking: "dining" },
    More: { screen: MoreScreen, linking: "more" },
  },
});

const Root = createNativeStackNavigator({
  initialRouteName: "Tabs",
  screenOptions: ({ theme }) => ({
    // A screen gives its own title, through `Screen`.
    title: "",
    headerStyle: { backgroundColor: theme.colors.background },
    headerTintColor: theme.colors.text,
    headerTitleStyle: { fontFamily: HEADLINE_FONT, fontSize: 22, fontWeight: "normal" },
    headerShadowVisible: false,
    headerBackButtonDisplayMode: "minimal",
    ...platformStackOptions,
  }),
  screenLayout: ({ route, children }) => (
    <ScreenFrame hasFooter={route.name !== "Tabs" && route.name !== "Player"}>
      {children}
    </ScreenFrame>
  ),
  screens: {
    Tabs: { screen: Tabs, options: OWN_HEADER },
    Reader: { screen: ReaderScreen, linking: "story/:id", options: OWN_HEADER },
    Search: { screen: SearchScreen, linking: "search" },
    Listen: {
      screen: ListenLink,
      linking: "listen",
      options: { ...OWN_HEADER, animation: "none" },
    },
    Player: {
      screen: PlayerScreen,
      linking: "player",
      options: { ...OWN_HEADER, animation: "slide_from_bottom" },
    },
    Event: { screen: EventScreen, linking: "event/:id" },
    Restaurant: { screen: RestaurantScreen, linking: "restaurant/:id" },
    Report: { screen: ReportScreen, linking: "report" },
    Notifications: { screen: NotificationsScreen, linking: "notifications" },
    Listening: { screen: ListeningScreen, linking: "listening" },
    Widgets: { screen: WidgetsScreen, linking: "widgets" },
    About: { screen: AppInfoScreen, linking: "about" },
    Privacy: { screen: PrivacyScreen, linking: "privacy" },
  },
});

export const Navigation = createStaticNavigation(Root);
