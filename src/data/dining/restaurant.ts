import * as z from "zod/mini";

import { timestampSchema } from "../validation/schemas";
import { searchRestaurants } from "./searchRestaurants";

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

export const favouriteSchema = z.object({ restaurantId: z.string(), addedAt: timestampSchema });
export type Favourite = z.infer<typeof favouriteSchema>;

export type DiningFilters = {
  query: string;
  village?: string;
  cuisine?: string;
  /** Only these restaurants, when the Favourites toggle is on. */
  ids?: Set<string>;
};

export function filterRestaurants(all: Restaurant[], filters: DiningFilters): Restaurant[] {
  const { village, cuisine, ids } = filters;
  return searchRestaurants(all, filters.query).filter(
    (restaurant) =>
      (!village || restaurant.village === village) &&
      (!cuisine || restaurant.cuisines.includes(cuisine)) &&
      (!ids || ids.has(restaurant.id)),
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
export function destinationOf(restaurant: Restaurant, cityName: string): string {
  const { lat, lon, name, address, village } = restaurant;
  if (lat !== undefined && lon !== undefined) return `${lat},${lon}`;
  const parts = [...(address || name).split(/, */), village, cityName];
  return [...new Set(parts)].join(", ");
}
