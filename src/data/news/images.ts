import { domainOf, hostOf, webAddress, withoutScheme } from "../network/address";
import type { Newsroom } from "../city/city";
import type { Attributes } from "./cleaning/readHtml";
import { choosePictures, LEAD_PIXELS, type PictureSize, platformCopies } from "./pictureSizes";

/** Where each publishing platform keeps its papers' pictures. See docs/city.md. */
const PLATFORM_HOSTS = [
  ...["i0.wp.com", "i1.wp.com", "i2.wp.com", "files.wordpress.com"],
  ...["substackcdn.com", "substack-post-media.s3.amazonaws.com"],
  ...["images.squarespace-cdn.com", "static1.squarespace.com"],
  ...["vip.townnews.com", "vip.tn-cloud.net"],
  "storage.ghost.io",
  "static.wixstatic.com",
  "gannett-cdn.com",
  "npr.brightspotcdn.com",
  "vmcdn.ca",
  "creativecirclecdn.com",
];

const LARGEST_SPACER_PIXELS = 2;
const LARGEST_ICON_PIXELS = 32;
const STYLED_SIDE = {
  width: /(?:^|[;\s])width:\s*(\d+)px/,
  height: /(?:^|[;\s])height:\s*(\d+)px/,
};
/** A host that counts readers, serves advertisements, or serves only icons and avatars. */
const TRACKER_HOST =
  /^(?:pixel|stats|feeds|feedads|ads?|analytics|counter)\.|(?:^|\.)(?:doubleclick\.net|(?:feedblitz|addtoany|gravatar|google-analytics)\.com)$/;
const TRACKER_FILE = /\/(?:pixel|[\w-]{0,20}rss-pixel|spacer|blank|beacon|1x1)\.(?:gif|png)\b/;
const TRACKER_PATHS = ["/avatar/", "/wp-content/plugins/", "republication-pixel=", "/~/i/"];

/** The domains that a story's pictures may come from, subdomains included. */
export const imageDomains = (newsroom: Newsroom, storyUrl: string): string[] =>
  [domainOf(newsroom.url), domainOf(storyUrl), ...PLATFORM_HOSTS, ...newsroom.imageHosts].filter(
    Boolean,
  );

/** The plain-HTTP origin of a newsroom under development, which has no HTTPS to move up to. */
export const developmentOrigin = ({ url }: Newsroom): string | undefined =>
  /^http:\/\/[^/]+/.exec(url)?.[0];

/** A side in pixels, by the style or else the attribute. One in other units is `NaN`. */
function sideOf(attributes: Attributes, side: "width" | "height"): number | undefined {
  const styled = attributes.style && STYLED_SIDE[side].exec(attributes.style)?.[1];
  const written = styled || attributes[side];
  return written ? Number(written.replace("px", "")) : undefined;
}

/** Counters, spacers and icons, told by their size or address. They are neither shown nor linked. */
export function isIconOrTracker(address: string, attributes: Attributes = {}): boolean {
  const sides = [sideOf(attributes, "width"), sideOf(attributes, "height")].filter(
    (side) => side !== undefined,
  );
  return (
    sides.some((side) => side <= LARGEST_SPACER_PIXELS) ||
    (sides.length > 0 && sides.every((side) => side <= LARGEST_ICON_PIXELS)) ||
    TRACKER_HOST.test(hostOf(address)) ||
    ((address.includes(".gif") || address.includes(".png")) && TRACKER_FILE.test(address)) ||
    TRACKER_PATHS.some((path) => address.includes(path)) ||
    (address.includes("facebook.com") && /facebook\.com\/tr\b/.test(address))
  );
}

const srcsetOf = (attributes: Attributes): string =>
  (attributes["data-lazy-srcset"] ?? attributes["data-srcset"] ?? attributes.srcset ?? "").trim();

/** The address that an `img` names, looking past the placeholders of lazy loaders. */
function writtenSource(attributes: Attributes, base: string): string | undefined {
  const lazy = attributes["data-lazy-src"] ?? attributes["data-src"] ?? attributes["data-original"];
  return (
    webAddress(lazy, base) ??
    webAddress(attributes.src, base) ??
    webAddress(srcsetOf(attributes).split(/\s/, 1)[0], base)
  );
}

/** The copies in an `img`'s `srcset`, or else those that its platform makes. */
function copiesOf(attributes: Attributes, base: string): PictureSize[] {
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
  if (sizes.length > 0) return sizes;
  const url = writtenSource(attributes, base);
  return url ? platformCopies({ url, width: 0, height: 0 }) : [];
}

/** The picture to show for an `img`. WordPress's feeds put a small copy of the lead picture first. */
export function pictureSource(attributes: Attributes, base: string): string | undefined {
  const isSmallLead =
    attributes.class?.includes("wp-post-image") && Number(attributes.width) < LEAD_PIXELS;
  const larger = isSmallLead ? choosePictures(copiesOf(attributes, base)).images[0] : undefined;
  return webAddress(larger, base) ?? writtenSource(attributes, base);
}

/** The smallest copy of an `img` that covers a card's thumbnail. */
export function thumbnailSource(attributes: Attributes, base: string): string | undefined {
  const copies = copiesOf(attributes, base);
  const { thumbnail, images } = choosePictures(copies);
  return copies.length > 1 ? webAddress(thumbnail ?? images[0], base) : undefined;
}

/** Gives the address to load a picture from, or nothing when its host is not the newsroom's. */
export type ImageFilter = (address: string) => string | undefined;

export function createImageFilter(
  newsroom: Newsroom,
  storyUrl: string,
  onRefused?: (host: string) => void,
): ImageFilter {
  const domains = imageDomains(newsroom, storyUrl);
  const origin = developmentOrigin(newsroom);
  return (address) => {
    if (origin && address.startsWith(`${origin}/`)) return address;
    const host = hostOf(address);
    const dotted = `.${host}`;
    if (domains.some((domain) => host.endsWith(domain) && dotted.endsWith(`.${domain}`))) {
      return address.startsWith("https://") ? address : `https://${withoutScheme(address)}`;
    }
    onRefused?.(host);
    return undefined;
  };
}
