import { type ComponentProps, type ReactElement, useEffect } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";

import AppText from "./AppText";

/** Text that a screen reader says once, when it appears. */
const Notice = ({
  children,
  style,
  ...rest
}: ComponentProps<typeof AppText> & { children: string }): ReactElement => {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <View role={Platform.OS === "web" ? "alert" : undefined} style={{ flexShrink: 1 }}>
      <AppText style={style} {...rest}>
        {children}
      </AppText>
    </View>
  );
};

export default Notice;
