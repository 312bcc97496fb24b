import { useIsFocused } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";
import { Platform, View } from "react-native";

import { useAnnouncement } from "@/src/hooks/useAnnouncement";

import AppText from "./AppText";

type Props = ComponentProps<typeof AppText> & { children: string };

/** Text that a screen reader says once, when it first comes into view. */
const AnnouncedText = ({ children, ...rest }: Props): ReactElement => {
  const isFocused = useIsFocused();
  useAnnouncement(children, isFocused);
  return (
    <View role={Platform.OS === "web" && isFocused ? "alert" : undefined} style={{ flexShrink: 1 }}>
      <AppText {...rest}>{children}</AppText>
    </View>
  );
};

export default AnnouncedText;
