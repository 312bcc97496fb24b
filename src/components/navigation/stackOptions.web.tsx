import { useIsFocused } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import type { ViewStyle } from "react-native";

import BackButton from "@/src/components/common/BackButton";

const HeaderBack = (): ReactElement | null => (useIsFocused() ? <BackButton /> : null);

/**
 * In a browser the stack takes a covered screen out of the layout, where its list measures nothing
 * and loses its place. Under a transparent modal it stays, and `coveredScreenStyle` hides it.
 */
export const platformStackOptions: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  headerLeft: () => <HeaderBack />,
};

export const coveredScreenStyle = { visibility: "hidden" } as ViewStyle;
