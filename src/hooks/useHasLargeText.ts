import { LARGE_TEXT_SCALE } from "@/constants/theme";

import { useFontScale } from "./useFontScale";

export const useHasLargeText = (): boolean => useFontScale() > LARGE_TEXT_SCALE;
