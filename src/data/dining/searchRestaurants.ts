// Spaces and punctuation never decide a match, since few remember how "Chick-fil-A" is written.
import { foldCharacters } from "../text/foldCharacters";

type Searchable = { name: string; village: string; cuisines: string[]; address: string };
type SearchTerms = { name: string[]; all: string[] };

/** A run of letters and digits, or one character of a script that has no spaces. */
const WORD = /[0-9a-z\u00c0-\u1fff]+|[\u2e80-\ud7ff]/g;

/** "P.F. Chow’s Bar & Grill" is p, f, chows, bar, and, grill. */
const wordsOf = (text: string): string[] =>
  foldCharacters(text).replace(/'s\b/g, "s").replace(/[&+]/g, " and ").match(WORD) ?? [];

/** The text from each word on, run together: "chickfila", "fila" and "a". */
const termsOf = (text: string): string[] =>
  wordsOf(text).map((_word, index, words) => words.slice(index).join(""));

const termsByRestaurant = new WeakMap<Searchable, SearchTerms>();

function searchTermsOf(restaurant: Searchable): SearchTerms {
  let terms = termsByRestaurant.get(restaurant);
  if (!terms) {
    const { name, village, cuisines, address } = restaurant;
    terms = { name: termsOf(name), all: [name, village, ...cuisines, address].flatMap(termsOf) };
    termsByRestaurant.set(restaurant, terms);
  }
  return terms;
}

const allWordsStartTerms = (words: string[], terms: string[]): boolean =>
  words.every((word) => terms.some((term) => term.startsWith(word)));

/** The exact name, names that start with the query, names that hold it, then other matches. */
export function searchRestaurants<T extends Searchable>(restaurants: T[], query: string): T[] {
  const words = query.split(/[\s,;]+/).map((word) => wordsOf(word).join(""));
  const joined = words.join("");
  if (joined === "") return restaurants;
  const ranks: T[][] = [[], [], [], []];
  for (const restaurant of restaurants) {
    const { name, all } = searchTermsOf(restaurant);
    const rank = [
      name[0] === joined,
      name[0]?.startsWith(joined),
      allWordsStartTerms(words, name) || allWordsStartTerms([joined], name),
      allWordsStartTerms(words, all),
    ].indexOf(true);
    if (rank >= 0) ranks[rank].push(restaurant);
  }
  return ranks.flat();
}
