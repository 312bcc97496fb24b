import type { Settings } from "@/src/data/settings/settings";
import { settingsSlot } from "@/src/storage/personal";

import { database } from "../app/environment";
import { toastIfNotSaved } from "../app/toast";

export const changeSettings = (change: Partial<Settings>): Promise<void> =>
  toastIfNotSaved(database.open().update(settingsSlot, (settings) => ({ ...settings, ...change })));
