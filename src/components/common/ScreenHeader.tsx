import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, TOUCH_TARGET } from "@/constants/theme";
import { useHasLargeText } from "@/src/hooks/useHasLargeText";

import AppText from "./AppText";

/** Below this, a city's name at full size does not fit beside the weather and Search. */
const NARROW_WIDTH = 360;

export type HeaderProps = {
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
};

/** For the tabs and the reader, whose large titles and controls the system's header cannot hold. */
const ScreenHeader = ({ title, subtitle, leading, actions }: HeaderProps): ReactElement => {
  const { top } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const isLargeText = useHasLargeText();
  const subtitleText = subtitle && (
    <AppText kind="caption" tone="soft" maxScale={1.3} style={styles.subtitle}>
      {subtitle}
    </AppText>
  );
  return (
    <View style={[styles.header, { marginTop: top }, !!leading && styles.withLeading]}>
      <View style={styles.row}>
        {leading}
        <View style={styles.titles}>
          {title && (
            // The title hardly scales: the header never scrolls, so it would crowd the content.
            <AppText
              kind={isNarrow ? "lead" : "title"}
              role="heading"
              maxScale={isNarrow ? 1.15 : 1}
            >
              {title}
            </AppText>
          )}
          {!isLargeText && subtitleText}
        </View>
        {actions}
      </View>
      {isLargeText && subtitleText}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingVertical: 8, paddingLeft: GUTTER, paddingRight: 6 },
  withLeading: { paddingLeft: 4 },
  row: { flexDirection: "row", alignItems: "center", minHeight: TOUCH_TARGET },
  titles: { flex: 1 },
  subtitle: { marginTop: -3, marginBottom: 2 },
});

export default ScreenHeader;
