import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/constants/theme";

import AppText from "./AppText";

export type HeaderProps = {
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
};

/** For the tabs and the reader, whose large titles and controls the system's header cannot hold. */
const ScreenHeader = ({ title, subtitle, leading, actions }: HeaderProps): ReactElement => {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: top }, !!leading && styles.withLeading]}>
      {leading}
      <View style={styles.titles}>
        {title && (
          <AppText kind="title" role="heading">
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText kind="caption" tone="soft" maxScale={1.3} style={styles.subtitle}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 64,
    paddingVertical: 8,
    paddingLeft: GUTTER,
    paddingRight: 6,
  },
  withLeading: { paddingLeft: 4 },
  titles: { flex: 1 },
  subtitle: { marginTop: -3, marginBottom: 2 },
});

export default ScreenHeader;
