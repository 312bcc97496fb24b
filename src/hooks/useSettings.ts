import { DEFAULT_SETTINGS, type Settings } from "@/src/data/settings/settings";
import { settingsSlot } from "@/src/storage/personal";

import { useStored } from "./useStored";

export const useSettings = (): Settings => useStored(settingsSlot) ?? DEFAULT_SETTINGS;
