import type { NavigatorScreenParams } from "@react-navigation/native";

type Tabs = {
  News: { list?: string } | undefined;
  Events: { source?: string } | undefined;
  Weather: undefined;
  Dining: undefined;
  More: undefined;
};

type ScreenWithoutParams =
  | "Search"
  | "Listen"
  | "Player"
  | "Report"
  | "Notifications"
  | "Listening"
  | "Widgets"
  | "About"
  | "Privacy";

declare global {
  namespace ReactNavigation {
    /** The screens of app/navigators.tsx, declared here so that no screen has to import it. */
    interface RootParamList
      extends
        Record<ScreenWithoutParams, undefined>,
        Record<"Reader" | "Event" | "Restaurant", { id: string }> {
      Tabs: NavigatorScreenParams<Tabs> | undefined;
    }
  }
}
