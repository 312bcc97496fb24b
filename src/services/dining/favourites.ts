import { toIso } from "@/src/data/time/days";
import { favouritesSlot } from "@/src/storage/personal";

import { database, now } from "../app/environment";
import { toastIfNotSaved } from "../app/toast";

export const setFavourite = (restaurantId: string, on: boolean): Promise<void> =>
  toastIfNotSaved(
    database.open().update(favouritesSlot, (favourites) => {
      const others = favourites.filter((favourite) => favourite.restaurantId !== restaurantId);
      return on ? [...others, { restaurantId, addedAt: toIso(now()) }] : others;
    }),
  );
