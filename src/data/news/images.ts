import { domainOf, hostOf, webAddress, withoutScheme } from "../network/address";
import type { Newsroom } from "../city/city";
import type { Attributes } from "./cleaning/readHtml";
import { choosePictures, type PictureSize } from "./pictureSizes";

const WORDPRESS_HOSTS = ["i0.wp.com", "i1.wp.com", "i2.wp.com", "files.wordpress.com"];
/** Kept apart, since Hermes would try each alternative of one pattern at every character. */
const COUNTERS = [
  /^https?:\/\/(?:(?:pixel|stats|feeds|feedads|ads?|analytics|counter)\.|[^/]*\.doubleclick\.net\/)/,
  /\/(?:pixel|spacer|blank|beacon|1x1)\.(?:gif|png)\b/,
];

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
    COUNTERS.some((counter) => counter.test(address)) ||
    address.includes("/avatar/") ||
    (address.includes("facebook.com") && /facebook\.com\/tr\b/.test(address))
  );
}

const srcsetOf = (attributes: Attributes): string =>
  (attributes["data-lazy-srcset"] ?? attributes["data-srcset"] ?? attributes.srcset ?? "").trim();

/** The picture behind an `img`, looking past the placeholders of lazy loaders. */
export function pictureSource(attributes: Attributes, base: string): string | undefined {
  const lazy = attributes["data-lazy-src"] ?? attributes["data-src"] ?? attributes["data-original"];
  return (
    webAddress(lazy, base) ??
    webAddress(attributes.src, base) ??
    webAddress(srcsetOf(attributes).split(/\s/, 1)[0], base)
  );
}

/** The smallest copy in an `img`'s `srcset` that covers a card's thumbnail. */
export function thumbnailSource(attributes: Attributes, base: string): string | undefined {
  const heightPerWidth = Number(attributes.height) / Number(attributes.width) || 0;
  const srcset = srcsetOf(attributes);
  const sizes: PictureSize[] = [];
  let start = 0;
  // An address can hold commas, so the list is split at its widths.
  for (const match of srcset.matchAll(/\s(\d{1,5})w(?:\s?,|$)/g)) {
    const width = Number(match[1]);
    sizes.push({ url: srcset.slice(start, match.index), width, height: width * heightPerWidth });
    start = match.index + match[0].length;
  }
  const { thumbnail, images } = choosePictures(sizes);
  return webAddress(thumbnail ?? images[0], base);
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
      return address.startsWith("https://") ? address : `https://${withoutScheme(address)}`;
    }
    onRefused?.(host);
    return undefined;
  };
}

export const isPictureFile = (address: string): boolean =>
  /\.(?:jpe?g|png|gif|webp|avif)(?:\?|$)/i.test(address);

/** The same for every size that WordPress makes of a picture, and for its copies on other hosts. */
function stemOf(address: string): string {
  const path = address.split("?", 1)[0];
  // Where a script serves the pictures, only the query tells them apart.
  if (!isPictureFile(path)) return address;
  const upload = path.slice(Math.max(path.indexOf("/wp-content/"), 0));
  return upload.replace(/(?:-\d{1,5}x\d{1,5}|-scaled)(?=\.\w+$)/, "");
}

export const isSamePicture = (one: string, other: string): boolean => stemOf(one) === stemOf(other);

/** Whether the HTML shows this picture already, at any size. */
export function showsPicture(html: string, address: string): boolean {
  const tags = html.match(/<img src="[^"]+/g) ?? [];
  return tags.some((tag) => isSamePicture(tag.slice('<img src="'.length), address));
}
