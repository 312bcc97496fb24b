// What a story's categories say about it: its section, and whether it was paid for.
import type { Newsroom } from "../city/city";
import type { Entry } from "./entry";

/** A longer name is a sentence that was used as a tag, and would not fit on a card. */
const SECTION_LENGTH = 40;

/** Whole names only: "City-sponsored events" is news. Spelt as `plainName` gives them. */
const PAID_CATEGORIES = new Set([
  ...["sponsored", "sponsored content", "sponsored post", "sponsored posts", "sponsor content"],
  ...["sponsored story", "sponsored stories", "sponsor story"],
  ...["sponsored article", "sponsored articles", "partner content", "branded content"],
  ...["paid content", "paid post", "paid posts", "paid advertisement"],
  ...["advertorial", "advertorials", "advertiser specials", "advertiser content"],
]);

const OPINION =
  /^(?:(?:guest|staff|local|reader|sports) )?(?:opinions?|op ?eds?|editorials?|commentary|commentaries|columns?|columnists?|viewpoints?|letters?(?: to the editor)?)(?: (?:and )?(?:opinions?|editorials?|commentary|columns|letters|analysis))?$/;

/** Categories that only position a story on the home page, such as "Featured". */
const HOME_PAGE_SLOT =
  /\b(?:featured|home ?page|front ?page|slider|carousel|showcase|rotator|ticker|sidebar|sticky)\b/;
/** A name made of these words and numbers alone could be given to any story. */
const GENERAL_WORDS = new Set(
  `uncategorized uncategorised general misc miscellaneous other all default archive archives
  news story stories article articles post posts blog headline headlines content update updates
  top lead main primary secondary hero home front page left right center feature editors pick picks
  latest recent breaking today todays daily trending most popular more and the in
  free premium paywall subscriber subscribers only newsletter rss feed`.split(/\s+/),
);
/** Keys for the newsroom's own software, such as "region|US" and "#topstory". */
const MACHINE_NAME = /[|_#=]|^[a-z-]*\/[a-z/-]*$/;
/** What lies between an address's host and its last part. */
const FOLDERS = /^https?:\/\/[^/?#]+\/([^?#]+)\/[^/?#]/;

/** Each name is asked about several times, and a paper uses the same few for every story. */
const plainNames = new Map<string, string>();

/** In lower case, without apostrophes, and with one space for any other punctuation. */
function plainName(name: string): string {
  let plain = plainNames.get(name);
  if (plain === undefined) {
    plain = name
      .toLowerCase()
      .replace(/['’]/g, "")
      .replace(/[\s!-/:-@[-`–—]+/g, " ")
      .trim();
    plainNames.set(name, plain);
  }
  return plain;
}

/** BLOX and Gannett list no categories, but their addresses do: `/opinion/letters/article_1.html`. */
const foldersOf = (url: string): string[] => FOLDERS.exec(url)?.[1].split("/") ?? [];

/** Whether a section's stories are someone's view, which a resident could take for news. */
export const isOpinion = (section: string): boolean => OPINION.test(plainName(section));

const isPaidCategory = (name: string, { sponsoredCategories }: Newsroom): boolean =>
  PAID_CATEGORIES.has(name) || sponsoredCategories.some((own) => plainName(own) === name);

function isSection(category: string, newsroom: Newsroom): boolean {
  if (category.length > SECTION_LENGTH || MACHINE_NAME.test(category)) return false;
  const name = plainName(category);
  // A paid story's card says "Sponsored" already.
  if (HOME_PAGE_SLOT.test(name) || isPaidCategory(name, newsroom)) return false;
  return name.split(" ").some((word) => !GENERAL_WORDS.has(word) && !/^\d*$/.test(word));
}

type CategorizedEntry = Pick<Entry, "categories" | "url">;

export const isInPaidCategory = (
  { categories = [], url }: CategorizedEntry,
  newsroom: Newsroom,
): boolean =>
  [...categories, ...foldersOf(url)].some((name) => isPaidCategory(plainName(name), newsroom));

/** An opinion category wins wherever it is in the list. Otherwise the first meaningful category. */
export function sectionOf(
  { categories = [], url }: CategorizedEntry,
  newsroom: Newsroom,
): string | undefined {
  const section =
    categories.find(isOpinion) ??
    foldersOf(url).find(isOpinion)?.replace(/[-_]/g, " ") ??
    categories.find((category) => isSection(category, newsroom));
  return section && section === section.toLowerCase()
    ? section[0].toUpperCase() + section.slice(1)
    : section;
}
