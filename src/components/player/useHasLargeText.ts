import { useFontScale } from "@/src/hooks/useFontScale";

/** Past this, the player's rows no longer fit side by side on a small phone. */
export const useHasLargeText = (): boolean => useFontScale() > 1.3;
