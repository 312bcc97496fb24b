import { type ReactElement, useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Platform, View, type ViewProps } from "react-native";

import { diningText } from "@/constants/strings/dining";
import { GAP } from "@/constants/theme";
import AnnouncedText from "@/src/components/common/AnnouncedText";
import type { Restaurant } from "@/src/data/dining/restaurant";

import RestaurantCard from "./RestaurantCard";

type Props = { pick: Restaurant; onLayout: ViewProps["onLayout"] };

/** Flips the pick into view, unless the resident has asked for less motion. */
const SpinResult = ({ pick, onLayout }: Props): ReactElement => {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: isReduced ? 0 : 700,
        useNativeDriver: Platform.OS !== "web",
      }).start(),
    );
  }, [progress]);
  const rotateX = progress.interpolate({ inputRange: [0, 1], outputRange: ["450deg", "0deg"] });
  return (
    <View style={{ gap: GAP }} onLayout={onLayout}>
      <AnnouncedText kind="strong" tone="trending">
        {diningText.picked(pick.name)}
      </AnnouncedText>
      <Animated.View style={{ opacity: progress, transform: [{ rotateX }] }}>
        <RestaurantCard restaurant={pick} />
      </Animated.View>
    </View>
  );
};

export default SpinResult;
