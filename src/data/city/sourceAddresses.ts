import type { City } from "./city";

/** The development server's proxy. A browser cannot fetch the sources itself, because of CORS. */
export const RELAY_PATH = "/relay";

/** Whether this is one of the city's calendars, its feed, or its WordPress's API or feed. */
export function isSourceAddress({ newsroom, calendars }: City, address: URL): boolean {
  const absoluteUrls = (urls: string[]): URL[] =>
    urls.filter((url) => !url.startsWith("/")).map((url) => new URL(url));
  const sources = absoluteUrls([newsroom, ...calendars].map(({ url }) => url));
  if (sources.some(({ href }) => href === address.href)) return true;
  const [site] = absoluteUrls(newsroom.kind === "wordpress" ? [newsroom.url] : []);
  if (address.origin !== site?.origin) return false;
  const home = site.pathname.replace(/\/?$/, "/");
  return address.pathname === home || address.pathname.startsWith(`${home}wp-json/`);
}
