import { domainOf, hostOf, withoutScheme } from "../network/address";
import type { Newsroom } from "../city/city";

const WORDPRESS_HOSTS = ["i0.wp.com", "i1.wp.com", "i2.wp.com", "files.wordpress.com"];
const COUNTER =
  /^https?:\/\/(?:(?:pixel|stats|feeds|feedads|ads?|analytics|counter)\.|[^/]*\.doubleclick\.net\/)|\/(?:pixel|spacer|blank|beacon|1x1)\.(?:gif|png)\b|facebook\.com\/tr\b|\/avatar\//;

export type Attributes = Record<string, string | undefined>;

/** The domains that a story's pictures may come from, subdomains included. */
export const imageDomains = (newsroom: Newsroom, storyUrl: string): string[] =>
  [domainOf(newsroom.url), domainOf(storyUrl), ...WORDPRESS_HOSTS, ...newsroom.imageHosts].filter(
    Boolean,
  );

/** The plain-HTTP origin of a newsroom under development, which has no HTTPS to move up to. */
export const developmentOrigin = ({ url }: Newsroom): string | undefined =>
  /^http:\/\/[^/]+/.exec(url)?.[0];

/** Counters and spacers, told by their size or address. They are neither shown nor linked. */
export function isTracker(address: string, { width, height, style }: Attributes = {}): boolean {
  const tiny = (size?: string): boolean => size !== undefined && /^[0-2](?:px)?$/.test(size);
  return (
    tiny(width) ||
    tiny(height) ||
    (style !== undefined && /(?:^|[;\s])(?:width|height):\s*[0-2]px/.test(style)) ||
    COUNTER.test(address)
  );
}

/** The picture behind an `img`, looking past the placeholders of lazy loaders. */
export function pictureSource(
  attributes: Attributes,
  resolve: (value?: string) => string | undefined,
): string | undefined {
  return (
    resolve(attributes["data-lazy-src"] ?? attributes["data-src"] ?? attributes["data-original"]) ??
    resolve(attributes.src) ??
    resolve((attributes["data-srcset"] ?? attributes.srcset)?.trim().split(/\s/, 1)[0])
  );
}

/** Gives the address to load a picture from, or nothing when its host is not the newsroom's. */
export type ImageGate = (address: string) => string | undefined;

export function imageGate(
  newsroom: Newsroom,
  storyUrl: string,
  onRefused?: (host: string) => void,
): ImageGate {
  const domains = imageDomains(newsroom, storyUrl);
  const origin = developmentOrigin(newsroom);
  return (address) => {
    if (origin && address.startsWith(`${origin}/`)) return address;
    const host = hostOf(address);
    if (domains.some((domain) => host === domain || host.endsWith(`.${domain}`))) {
      return `https://${withoutScheme(address)}`;
    }
    onRefused?.(host);
    return undefined;
  };
}

/** Whether the HTML shows this picture already, at any of the sizes that WordPress makes. */
export function showsPicture(html: string, address: string): boolean {
  const stem = (source: string): string =>
    source.replace(/\?.*|^(?:.*\/(?=wp-content\/))|(?:-\d+x\d+|-scaled)(?=\.\w+(?:\?|$))/g, "");
  const sources = html.match(/<img src="[^"]+/g) ?? [];
  return sources.some((tag) => stem(tag.slice('<img src="'.length)) === stem(address));
}
