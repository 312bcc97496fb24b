import type { EventSource } from "../events/event";
import type { Restaurant } from "../dining/restaurant";

export type Units = "us" | "metric";

export type Newsroom = {
  name: string;
  kind: "wordpress" | "feed";
  url: string;
  imageHosts: string[];
  removeClasses: string[];
  newsletterUrl?: string;
};

export type Calendar = {
  name: string;
  kind: "ical" | "granicus";
  source: EventSource;
  url: string;
};

/** The request page's own names for the parameters that it can be given. */
export type Prefill = { category?: string; description?: string; location?: string };

/** A city's folder, as the build checked and read it. */
export type City = {
  name: string;
  appId?: string;
  fictional: boolean;
  contact?: string;
  privacyUrl?: string;
  timeZone: string;
  units: Units;
  position: { lat: number; lon: number };
  villages: string[];
  newsroom: Newsroom;
  calendars: Calendar[];
  weatherUrl: string;
  serviceRequests: { url: string; prefill?: Prefill };
  restaurants: Restaurant[];
};

/** An address that starts with "/" is on the development server, wherever that is running. */
export function servedFrom(origin: string, city: City): City {
  const whole = (address: string): string => (address.startsWith("/") ? origin + address : address);
  const { newsroom, serviceRequests } = city;
  return {
    ...city,
    newsroom: {
      ...newsroom,
      url: whole(newsroom.url),
      newsletterUrl: newsroom.newsletterUrl && whole(newsroom.newsletterUrl),
    },
    calendars: city.calendars.map((calendar) => ({ ...calendar, url: whole(calendar.url) })),
    weatherUrl: whole(city.weatherUrl),
    serviceRequests: { ...serviceRequests, url: whole(serviceRequests.url) },
  };
}
