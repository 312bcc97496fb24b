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

/** As a name is typed on a phone: "P.F. Chow's Bar & Grill" is "pf chows bar and grill". */
const asTyped = (text: string): string =>
  queryWords(fold(text).replace(/[.']/g, "").replace(/[&+]/g, " and ")).join(" ");

type SearchText = { name: string; all: string };
const searchTexts = new WeakMap<Restaurant, SearchText>();

function searchTextOf(restaurant: Restaurant): SearchText {
  let text = searchTexts.get(restaurant);
  if (!text) {
    const { name, village, cuisines, address } = restaurant;
    const written = [name, village, ...cuisines, address].join(" ");
    text = { name: asTyped(name), all: `${asTyped(written)} ${fold(written)}` };
    searchTexts.set(restaurant, text);
  }
  return text;
}

/** The exact name first, then names that start with the query, then names that hold its words. */
function searchRestaurants(all: Restaurant[], query: string): Restaurant[] {
  const typed = asTyped(query);
  if (typed === "") return all;
  const words = typed.split(" ");
  const ranks: Restaurant[][] = [[], [], [], []];
  for (const restaurant of all) {
    const { name, all: text } = searchTextOf(restaurant);
    if (!matchesAll(text, words)) continue;
    const rank = [name === typed, name.startsWith(typed), matchesAll(name, words), true];
    ranks[rank.indexOf(true)].push(restaurant);
  }
  return ranks.flat();
}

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
