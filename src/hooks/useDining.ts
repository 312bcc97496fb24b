import { favouritesSlot } from "@/src/storage/personal";

import { useStored } from "./useStored";

export { setFavourite } from "@/src/services/dining/favourites";

export const useFavouriteIds = (): Set<string> =>
  new Set(useStored(favouritesSlot)?.map(({ restaurantId }) => restaurantId));
