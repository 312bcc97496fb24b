import { useColorScheme } from "react-native";

import { type Palette, palettes } from "@/constants/theme";

export const useColors = (): Palette => palettes[useColorScheme() === "dark" ? "dark" : "light"];
