// The ids of a feed's entries. Saved stories are keyed by them, so their spelling must not change.
import { addressKey, withoutScheme } from "../network/address";
import { fingerprint } from "../text/text";
import type { Entry } from "./entry";

/** Matches `addressKey`'s spelling of WordPress's plain permalink. */
const PLAIN_PERMALINK = /^([^?]*)(?:\?post_type=[^?]*)?\?p=(\d+)$/;

/** The scheme is left out, so that a site's move to HTTPS does not duplicate its stories. */
export const feedIdOf = (name: string): string => fingerprint(withoutScheme(name));

/** The `?p=` of an address on one of `sites`. An imported post's guid holds another site's id. */
export function postIdIn(address: string | undefined, sites: string[]): string | undefined {
  const match = address?.includes("p=") ? PLAIN_PERMALINK.exec(addressKey(address)) : null;
  return match && sites.includes(match[1]) ? match[2] : undefined;
}

/** The entries that share their id with another whose `detailOf` differs. */
function clashing(entries: Entry[], detailOf: (entry: Entry) => string): Set<Entry> {
  const firsts = new Map<string, Entry>();
  const ids = new Set<string>();
  for (const entry of entries) {
    const first = firsts.get(entry.id);
    if (!first) firsts.set(entry.id, entry);
    else if (detailOf(first) !== detailOf(entry)) ids.add(entry.id);
  }
  return new Set(entries.filter(({ id }) => ids.has(id)));
}

const datedTitleOf = ({ published, title, html }: Entry): string => `${published} ${title || html}`;

/**
 * Gives every story its own id. Stories that share a guid are identified by their addresses. Those
 * with no guid and one address are identified by their dates and titles too.
 */
export function withDistinctIds(entries: Entry[]): Entry[] {
  const sharingGuid = clashing(entries, ({ url }) => addressKey(url));
  const byAddress = entries.map((entry) =>
    sharingGuid.has(entry)
      ? { ...entry, id: feedIdOf(entry.url), guid: undefined, postId: undefined }
      : entry,
  );
  const withoutGuid = byAddress.filter(({ guid }) => !guid);
  const sharingAddress = clashing(withoutGuid, datedTitleOf);
  return byAddress.map((entry) =>
    sharingAddress.has(entry)
      ? { ...entry, id: feedIdOf(`${entry.url} ${datedTitleOf(entry)}`), postId: undefined }
      : entry,
  );
}
