import type { Settings } from "@/src/data/settings/settings";
import { settingsSlot } from "@/src/storage/personal";

import { database } from "../app/environment";
import { reportFailure } from "../app/toast";

export const changeSettings = (change: Partial<Settings>): Promise<void> =>
  reportFailure(database.open().update(settingsSlot, (settings) => ({ ...settings, ...change })));
