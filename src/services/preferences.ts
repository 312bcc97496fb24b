import type { Settings } from "@/src/data/settings";
import { toIso } from "@/src/data/time/days";
import { favouritesSlot, settingsSlot } from "@/src/storage/personal";

import { database, now } from "./environment";
import { reportFailure } from "./toast";

export const changeSettings = (change: Partial<Settings>): Promise<void> =>
  reportFailure(database.open().update(settingsSlot, (settings) => ({ ...settings, ...change })));

export const setFavourite = (restaurantId: string, on: boolean): Promise<void> =>
  reportFailure(
    database.open().update(favouritesSlot, (favourites) => {
      const others = favourites.filter((favourite) => favourite.restaurantId !== restaurantId);
      return on ? [...others, { restaurantId, addedAt: toIso(now()) }] : others;
    }),
  );
