import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { commonText } from "@/constants/strings/common";
import { palettes } from "@/constants/theme";
import Icon from "@/src/components/common/Icon";
import MiniBar from "@/src/components/player/MiniBar";

import Toast from "./Toast";

const HEIGHT = 56;

const ICONS = {
  News: "news",
  Events: "calendar",
  Weather: "partlyCloudy",
  Dining: "dining",
  More: "more",
} as const;

type Tab = {
  route: { name: string };
  navigation: { isFocused(): boolean };
  theme: { dark: boolean };
};

export function tabOptions({ route, navigation, theme }: Tab): BottomTabNavigationOptions {
  const name = route.name as keyof typeof ICONS;
  return {
    headerShown: false,
    title: commonText.tabs[name],
    tabBarIcon: ({ color, size }) => <Icon name={ICONS[name]} color={color} size={size} />,
    tabBarInactiveTintColor: palettes[theme.dark ? "dark" : "light"].soft,
    // Five labels any larger would be cut off on a small phone. A long press enlarges one on iOS.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: [styles.label, navigation.isFocused() && styles.selected],
  };
}

/** React Navigation's tab bar, with the toast and the mini-bar above it. */
const TabBar = (props: BottomTabBarProps): ReactElement => (
  <View>
    <Toast />
    <MiniBar />
    <BottomTabBar {...props} style={{ height: HEIGHT + props.insets.bottom }} />
  </View>
);

const styles = StyleSheet.create({
  // A long label may spread into the tab's padding, so that it is not cut off.
  label: { fontSize: 13, fontWeight: "400", maxWidth: "120%" },
  selected: { fontWeight: "700" },
});

export default TabBar;
