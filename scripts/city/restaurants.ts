import type { Restaurant } from "@/src/data/dining/restaurant";
import { foldCharacters } from "@/src/data/text/foldCharacters";
import { fingerprint } from "@/src/data/text/text";

import { readTable } from "./table";

const REQUIRED = ["name", "village"] as const;
const OPTIONAL = ["cuisines", "address", "lat", "lon", "website", "orderUrl", "id"] as const;
const ACRONYMS = /\bBbq\b/g;

type Cells = Record<(typeof REQUIRED | typeof OPTIONAL)[number], string>;

function coordinate(column: string, cell: string, limit: number): number | undefined {
  if (cell === "") return undefined;
  const written = cell.replace(",", ".").replace("−", "-");
  const degrees = /^[+-]?[\d.]+(e[+-]?\d+)?$/i.test(written) ? Number(written) : NaN;
  if (Math.abs(degrees) <= limit) return degrees;
  throw new Error(`${column} "${cell}" must be a number from -${limit} to ${limit}`);
}

function link(column: string, cell: string): string | undefined {
  if (cell === "") return undefined;
  // People write addresses as they see them on a menu, with no scheme.
  const whole = /^[\w-]+(\.[\w-]+)+([/?#]|$)/.test(cell) ? `https://${cell}` : cell;
  if (/^https?:\/\/\S+$/i.test(whole) && URL.canParse(whole)) return new URL(whole).href;
  throw new Error(`${column} "${cell}" must be a web address, such as https://example.org`);
}

/** One spelling each, or the filter would list "thai" and "Thai" apart. */
function cuisinesIn(cell: string): string[] {
  const names = cell.split(/[,;|/]/).map((name) =>
    name
      .trim()
      .toLowerCase()
      .replace(/(?<=^|[ -])\p{L}/gu, (letter) => letter.toUpperCase())
      .replace(ACRONYMS, (word) => word.toUpperCase()),
  );
  return [...new Set(names.filter(Boolean))];
}

function toRestaurant(cells: Cells, villages: string[]): Restaurant {
  const { name, address } = cells;
  if (name === "") throw new Error("name is empty");
  const village = villages.find((one) => foldCharacters(one) === foldCharacters(cells.village));
  if (!village) {
    throw new Error(`village "${cells.village}" is not one of city.json's: ${villages.join(", ")}`);
  }
  const lat = coordinate("lat", cells.lat, 90);
  const lon = coordinate("lon", cells.lon, 180);
  if ((lat === undefined) !== (lon === undefined)) {
    throw new Error("lat and lon must both be filled in, or both be empty");
  }
  return {
    id: cells.id || fingerprint(foldCharacters(`${name}\n${address}`)),
    name,
    village,
    cuisines: cuisinesIn(cells.cuisines),
    address,
    lat,
    lon,
    website: link("website", cells.website),
    orderUrl: link("orderUrl", cells.orderUrl),
  };
}

/** The directory in order of name. An error lists every bad row, so one edit can mend them all. */
export function readRestaurants(text: string, villages: string[]): Restaurant[] {
  if (text.trim() === "") return [];
  const restaurants: Restaurant[] = [];
  const rowOfId = new Map<string, number>();
  const faults: string[] = [];
  for (const { number, cells, surplus } of readTable<keyof Cells>(text, REQUIRED, OPTIONAL)) {
    try {
      if (surplus) throw new Error("has more cells than the header. Quote any that hold a comma");
      const restaurant = toRestaurant(cells, villages);
      const twin = rowOfId.get(restaurant.id);
      if (twin)
        throw new Error(`has the same ${cells.id ? "id" : "name and address"} as row ${twin}`);
      rowOfId.set(restaurant.id, number);
      restaurants.push(restaurant);
    } catch (error) {
      faults.push(`row ${number}: ${(error as Error).message}`);
    }
  }
  if (faults.length > 0) throw new Error(faults.join("\n"));
  return restaurants.sort((a, b) => a.name.localeCompare(b.name, "en") || (a.id < b.id ? -1 : 1));
}
