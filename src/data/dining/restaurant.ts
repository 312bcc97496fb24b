import * as z from "zod/mini";

import { fold, matchesAll, queryWords } from "../search/search";
import { instant } from "../validation/schemas";

export type Restaurant = {
  id: string;
  name: string;
  village: string;
  cuisines: string[];
  address: string;
  lat?: number;
  lon?: number;
  website?: string;
  orderUrl?: string;
};

export const favouriteSchema = z.object({ restaurantId: z.string(), addedAt: instant });
export type Favourite = z.infer<typeof favouriteSchema>;

export type DiningFilters = {
  query: string;
  village?: string;
  cuisine?: string;
  /** Only these restaurants, when the Favourites toggle is on. */
  ids?: Set<string>;
};

const searchTexts = new WeakMap<Restaurant, string>();

function searchText(restaurant: Restaurant): string {
  const { name, village, cuisines, address } = restaurant;
  let text = searchTexts.get(restaurant);
  if (text === undefined) {
    text = fold([name, name.replace(/['’]/g, ""), village, ...cuisines, address].join("\n"));
    searchTexts.set(restaurant, text);
  }
  return text;
}

export function filterRestaurants(all: Restaurant[], filters: DiningFilters): Restaurant[] {
  const { village, cuisine, ids } = filters;
  const words = queryWords(filters.query);
  return all.filter(
    (restaurant) =>
      (!village || restaurant.village === village) &&
      (!cuisine || restaurant.cuisines.includes(cuisine)) &&
      (!ids || ids.has(restaurant.id)) &&
      (words.length === 0 || matchesAll(searchText(restaurant), words)),
  );
}

export const cuisinesOf = (all: Restaurant[]): string[] =>
  [...new Set(all.flatMap(({ cuisines }) => cuisines))].sort();

/** Never the previous pick, unless nothing else matches. */
export function spin(
  matches: Restaurant[],
  previous: Restaurant | undefined,
  random: () => number = Math.random,
): Restaurant | undefined {
  const others = matches.length > 1 ? matches.filter(({ id }) => id !== previous?.id) : matches;
  return others[Math.floor(random() * others.length)];
}

/** Where a maps app should go: the coordinates, or else the address. */
export const destinationOf = ({ lat, lon, name, address }: Restaurant, cityName: string): string =>
  lat === undefined || lon === undefined ? `${address || name}, ${cityName}` : `${lat},${lon}`;
