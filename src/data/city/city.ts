import type * as z from "zod";

import type { Restaurant } from "../dining/restaurant";
import type { citySchema } from "./citySchema";

/** A city's folder, as the build checked and read it. */
export type City = z.infer<typeof citySchema> & { restaurants: Restaurant[] };
export type Units = City["units"];
export type Newsroom = City["newsroom"];
export type Calendar = City["calendars"][number];

/** An address that starts with "/" is on the development server, wherever that is running. */
export function servedFrom(origin: string, city: City): City {
  const absolute = (address: string): string =>
    address.startsWith("/") ? origin + address : address;
  const { newsroom, serviceRequests } = city;
  return {
    ...city,
    newsroom: {
      ...newsroom,
      url: absolute(newsroom.url),
      newsletterUrl: newsroom.newsletterUrl && absolute(newsroom.newsletterUrl),
    },
    calendars: city.calendars.map((calendar) => ({ ...calendar, url: absolute(calendar.url) })),
    weatherUrl: absolute(city.weatherUrl),
    serviceRequests: { ...serviceRequests, url: absolute(serviceRequests.url) },
  };
}
