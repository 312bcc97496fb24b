import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ViewStyle } from "react-native";

/** Empty on phones. stackOptions.web.tsx has what a browser needs. */
export const platformStackOptions: NativeStackNavigationOptions = {};

export const coveredScreenStyle: ViewStyle = {};
