import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER } from "@/constants/theme";
import AnnouncedText from "@/src/components/common/AnnouncedText";
import { useColors } from "@/src/hooks/useColors";
import { useToast } from "@/src/hooks/useToast";

const Toast = (): ReactElement | null => {
  const message = useToast();
  const focused = useIsFocused();
  const { ink } = useColors();
  const { left, right } = useSafeAreaInsets();
  if (!message || !focused) return null;
  return (
    <View
      style={{
        backgroundColor: ink,
        padding: GAP,
        paddingLeft: GUTTER + left,
        paddingRight: GUTTER + right,
      }}
    >
      <AnnouncedText tone="card" maxScale={1.4}>
        {message}
      </AnnouncedText>
    </View>
  );
};

export default Toast;
