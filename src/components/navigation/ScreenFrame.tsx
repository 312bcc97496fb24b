import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import MiniBar from "@/src/components/player/MiniBar";

import ErrorBoundary from "./ErrorBoundary";
import Toast from "./Toast";

/** Around every screen. One without the tab bar under it gets its own `footer`. */
const ScreenFrame = ({
  footer,
  children,
}: {
  footer?: boolean;
  children: ReactNode;
}): ReactElement => {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={{ flex: 1 }}>
      <ErrorBoundary onLeave={() => navigation.navigate("Tabs", { screen: "News" }, { pop: true })}>
        {children}
      </ErrorBoundary>
      {footer && <Toast />}
      {footer && <MiniBar inset={bottom} />}
    </View>
  );
};

export default ScreenFrame;
