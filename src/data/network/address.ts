/** An address so ordinary that every parser agrees on its host. */
const PLAIN_WEB_ADDRESS = /^https?:\/\/([a-z0-9.-]+)(?::\d+)?(?:[/?#]|$)/;
/** One that `URL` would give back as it is. */
const PLAIN_CONTACT = /^(?:mailto|tel):[\w.@+-]+$/;
const TRACKING_PARAMETER =
  /^(?:utm_|(?:fbclid|gclid|mc_cid|mc_eid|cmpid)=|(?:ref|src|source)=rss$)/;

/** An address with a line break could inject lines into shared text or a calendar file. */
export const hasLineBreak = (address: string): boolean =>
  // On Hermes these cost less than one pattern.
  address.includes("\n") ||
  address.includes("\r") ||
  address.includes("\u0085") ||
  address.includes("\u2028") ||
  address.includes("\u2029");

/** An absolute `http(s)`, `mailto` or `tel` address, or nothing. */
export function safeAddress(raw: string | undefined, base?: string): string | undefined {
  const address = raw?.trim();
  if (!address || hasLineBreak(address)) return undefined;
  // `URL` is written in JavaScript on phones, and a story can hold hundreds of links.
  if (PLAIN_WEB_ADDRESS.test(address) || PLAIN_CONTACT.test(address)) return address;
  try {
    const { href } = new URL(address, base);
    return PLAIN_WEB_ADDRESS.test(href) || /^(mailto|tel):/.test(href) ? href : undefined;
  } catch {
    return undefined;
  }
}

/** An absolute `http(s)` address, or nothing. */
export function webAddress(raw: string | undefined, base?: string): string | undefined {
  const address = safeAddress(raw, base);
  return address?.startsWith("http") ? address : undefined;
}

export const hostOf = (address: string): string => PLAIN_WEB_ADDRESS.exec(address)?.[1] ?? "";

export function domainOf(address: string): string {
  const host = hostOf(address);
  return host.startsWith("www.") ? host.slice("www.".length) : host;
}

export const withoutScheme = (address: string): string => address.replace(/^https?:\/\//i, "");

/** The same for every spelling of one page's address, whatever tracking was added to it. */
export function addressKey(address: string): string {
  const [, page, query = ""] = /^([^?#]*)(?:\?([^#]*))?/.exec(withoutScheme(address)) ?? [];
  const parameters = query.split("&").filter((pair) => pair && !TRACKING_PARAMETER.test(pair));
  return [page.replace(/^www\.|\/$/g, "").toLowerCase(), ...parameters].join("?");
}

/** Adds parameters to an address, ahead of any fragment. Values stay text. */
export function withQuery(address: string, parameters: Record<string, string | number>): string {
  const query = Object.entries(parameters)
    .map(([name, value]) => `${encodeText(name)}=${encodeText(String(value))}`)
    .join("&");
  return address.replace(/^[^#]*/, (head) => `${head}${head.includes("?") ? "&" : "?"}${query}`);
}

/** `encodeURIComponent` throws on half an emoji, which a length limit can leave behind. */
const encodeText = (text: string): string =>
  encodeURIComponent(text.replace(/[\ud800-\udfff]/gu, "\ufffd"));
