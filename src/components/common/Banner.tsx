import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, TOUCH_TARGET } from "@/constants/theme";
import { useColors } from "@/src/hooks/useColors";

import AnnouncedText from "./AnnouncedText";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** A banner does not scroll away, so at large text it must leave room for the screen under it. */
const MAX_SCALE = 1.4;

type Props = { message: string; action?: string; onPress?: () => void };

const Banner = ({ message, action, onPress }: Props): ReactElement => {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors.card, borderColor: colors.trending }]}>
      <AnnouncedText kind="detail" maxScale={MAX_SCALE} style={styles.message}>
        {message}
      </AnnouncedText>
      {action && (
        <Touchable onPress={onPress}>
          <AppText kind="strong" tone="news" maxScale={MAX_SCALE}>
            {action}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  message: { paddingVertical: 8 },
});

export default Banner;
