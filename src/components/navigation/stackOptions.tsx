import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ViewStyle } from "react-native";

/** On phones the system's own stack needs no help. */
export const platformStackOptions: NativeStackNavigationOptions = {};

export const coveredScreenStyle: ViewStyle = {};
