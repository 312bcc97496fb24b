import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import MiniBar from "@/src/components/player/MiniBar";
import { useColors } from "@/src/hooks/useColors";

import ErrorBoundary from "./ErrorBoundary";
import { coveredScreenStyle } from "./stackOptions";
import Toast from "./Toast";

type Props = {
  /** No tab bar is under this screen, so it needs its own toast and mini-bar. */
  hasFooter?: boolean;
  children: ReactNode;
};

/** Wraps every screen in its background and an error boundary. */
const ScreenFrame = ({ hasFooter, children }: Props): ReactElement => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { page } = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[{ flex: 1, backgroundColor: page }, !isFocused && coveredScreenStyle]}>
      <ErrorBoundary onLeave={() => navigation.navigate("Tabs", { screen: "News" }, { pop: true })}>
        {children}
      </ErrorBoundary>
      {hasFooter && <Toast />}
      {hasFooter && <MiniBar inset={bottom} />}
    </View>
  );
};

export default ScreenFrame;
