import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { commonText } from "@/constants/strings/common";
import AppText from "@/src/components/common/AppText";
import Icon from "@/src/components/common/Icon";
import Touch from "@/src/components/common/Touch";
import MiniBar from "@/src/components/player/MiniBar";
import { useColors } from "@/src/hooks/useColors";

import Toast from "./Toast";

const ICONS = {
  News: "news",
  Events: "calendar",
  Weather: "partlyCloudy",
  Dining: "dining",
  More: "more",
} as const;

const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const colors = useColors();
  const look = {
    backgroundColor: colors.card,
    borderColor: colors.line,
    paddingBottom: insets.bottom,
  };
  return (
    <View>
      <Toast />
      <MiniBar />
      <View role="tablist" style={[styles.bar, look]}>
        {state.routes.map(({ key, name, params }, index) => {
          const tab = name as keyof typeof ICONS;
          const selected = index === state.index;
          const tone = selected ? "news" : "soft";
          return (
            <Touch
              key={key}
              role="tab"
              aria-label={commonText.tabs[tab]}
              aria-selected={selected}
              onPress={() => navigation.navigate(name, params)}
              style={styles.tab}
            >
              <Icon name={ICONS[tab]} color={colors[tone]} />
              <AppText
                kind="caption"
                tone={tone}
                maxScale={1.1}
                style={selected && styles.selected}
              >
                {commonText.tabs[tab]}
              </AppText>
            </Touch>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: "center", paddingVertical: 6 },
  selected: { fontWeight: "700" },
});

export default TabBar;
