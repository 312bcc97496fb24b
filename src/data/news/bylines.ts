import { plainLine } from "../text/plainText";
import { shorten } from "../text/text";

const BYLINE_LENGTH = 300;
const EMAIL = /^[<(]?[^@]+@[^@.]+\.[^@]+$/;
const HANDLE_OR_LABEL = /^(?:\(?@[\w.]+\)?,?|(?:twitter|e-?mail):)$/i;
const OPENING_BY = /^(?:(?:story|written|posted) )?by(?::|\s|$)\s*/i;
const STRAY_PUNCTUATION = /^[\s,;:/–—-]+|[\s,;:/–—-]+$/g;
const JOB_TITLE =
  /^(?:(?!and )[a-z-]+ ){0,3}(?:writer|reporter|editor|correspondent|columnist|contributor|intern)s?$/i;

/** A login, such as "jsmith" or "Courier1". */
const LOGIN = /^(?:[a-z][a-z.-]*|[\w.-]*[\d_][\w.-]*)$/;
const ROLE_ACCOUNT =
  /^(?:(?:(?:site|web|wp|super|system|news)[ -]?)?(?:admin|administrator|master|user)|editor|author|unknown|anonymous \(not verified\))$/i;

/** One short word in capitals is an acronym ("LSU Sports Desk"). Two or more together are a name. */
const WORDS_IN_CAPITALS =
  /(?:(?:^|\s)(?:Mc|De|La)?[A-ZÀ-Þ][A-ZÀ-Þ.,'’-]*(?=[\s/]|$)){2,}|^[A-Z]{5,}$/g;
const STAYS_IN_CAPITALS = /^(?:AP|UPI|USA|I+|IV|[A-Z]J|(?![JSDM]R$|ST$)[^AEIOUYÀ-Þ]+)$/;
const SMALL_WORD = / (?:And|Of|To|For)(?: The)?(?= )|['’]S\b/g;

const capitalize = (word: string): string =>
  STAYS_IN_CAPITALS.test(word)
    ? word
    : word.replace(/^(MC)?(.)(.*)/, (_all, mc, first, rest) => {
        return `${mc ? "Mc" : ""}${first}${rest.toLowerCase()}`;
      });

const withoutAllCaps = (byline: string): string =>
  byline.replace(WORDS_IN_CAPITALS, (words) =>
    words.replace(/[A-ZÀ-Þ]{2,}/g, capitalize).replace(SMALL_WORD, (word) => word.toLowerCase()),
  );

/** Feeds write "desk@example.org (City Desk)", "City Desk <desk@example.org>" or "City Desk @desk". */
function withoutAddresses(text: string): string {
  const words = text.trim().split(" ");
  const kept = words.filter((word) => !EMAIL.test(word) && !HANDLE_OR_LABEL.test(word));
  return kept.length < words.length ? kept.join(" ").replace(/^\((.*)\)$/, "$1") : kept.join(" ");
}

/** Empty when the author is only an account or an address. */
function nameOf(author: string): string {
  const text = plainLine(author.replace(/<([^<>@]+@)/g, "($1")).slice(0, 2 * BYLINE_LENGTH);
  // BLOX writes "BY CITY DESK | Staff writer | @desk". A "|" can also separate two authors.
  const name = text
    .split(/[|•]/)
    .map((part) => withoutAddresses(part).replace(OPENING_BY, "").replace(STRAY_PUNCTUATION, ""))
    .filter((part, index) => part && !(index > 0 && JOB_TITLE.test(part)))
    .join(", ");
  return LOGIN.test(name) || ROLE_ACCOUNT.test(name) ? "" : withoutAllCaps(name);
}

/** "A", "A and B" or "A, B and C", from names or "By …" lines that may hold markup. */
export function joinAuthors(authors: string[]): string | undefined {
  const names = [...new Set(authors.map(nameOf))].filter(Boolean);
  const last = names.pop();
  return (
    last && shorten(names.length > 0 ? `${names.join(", ")} and ${last}` : last, BYLINE_LENGTH)
  );
}
