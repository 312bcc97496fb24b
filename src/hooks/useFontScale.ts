import { useWindowDimensions } from "react-native";

/** Whether the system enlarges text by itself. */
export const SYSTEM_SCALES_TEXT = true;

export const useFontScale = (): number => useWindowDimensions().fontScale;
