// English plurals and singulars. A guess that is no word, such as "movy", finds nothing and so
// does no harm; the rules only have to avoid guesses that are another word.

/** Endings that are swapped in both directions, so "man" covers "councilman" too. */
const IRREGULAR_ENDINGS: [singular: string, plural: string][] = [
  ["man", "men"],
  ["child", "children"],
  ["person", "people"],
  ["foot", "feet"],
  ["tooth", "teeth"],
  ["goose", "geese"],
  ["mouse", "mice"],
  ["lf", "lves"],
  ["life", "lives"],
  ["knife", "knives"],
  ["wife", "wives"],
  ["leaf", "leaves"],
  ["loaf", "loaves"],
  ["thief", "thieves"],
  ["scarf", "scarves"],
  ["wharf", "wharves"],
  ["sis", "ses"],
  ["gas", "gases"],
  ["lens", "lenses"],
  ["quiz", "quizzes"],
  ["alumnus", "alumni"],
  ["criterion", "criteria"],
  ["curriculum", "curricula"],
  ["referendum", "referenda"],
];

/** Each pattern, and what replaces it. A plural that only adds letters needs no rule. */
const REGULAR_ENDINGS: [RegExp, string][] = [
  [/([^aeiou])y$/, "$1ies"],
  [/(..)ies$/, "$1y"],
  // "Buses", "taxes" and "heroes" lose two letters; "uses", "roses" and "toes" do not.
  [/(ss|[^aeiou]us|[xz]|[cs]h|..o)es$/, "$1"],
  // "Ads" and "fees" are plurals; "bus", "class" and "1990s" are not.
  [/(.[^aeious\d]|..[aeiou])s$/, "$1"],
];

/** Without its "s", each of these is an unrelated word. */
const NOT_PLURALS = new Set(["news", "its", "mrs", "ems", "does", "goods", "means"]);

/** Shorter than this, a stem is part of too many other words. */
const SHORTEST_STEM = 3;

/** The plurals and singulars of a lower-case word, less those that begin with the word itself. */
export function otherForms(word: string): string[] {
  if (NOT_PLURALS.has(word)) return [];
  const forms: string[] = [];
  for (const [pattern, replacement] of REGULAR_ENDINGS) {
    if (pattern.test(word)) forms.push(word.replace(pattern, replacement));
  }
  for (const [singular, plural] of IRREGULAR_ENDINGS) {
    if (word.endsWith(singular)) forms.push(word.slice(0, -singular.length) + plural);
    if (word.endsWith(plural)) forms.push(word.slice(0, -plural.length) + singular);
  }
  return forms.filter((form) => !form.startsWith(word));
}

function stemOf(word: string): string {
  const forms = otherForms(word);
  let stem = word;
  while (!forms.every((form) => form.startsWith(stem))) stem = stem.slice(0, -1);
  return stem.length >= SHORTEST_STEM ? stem : (forms[0] ?? word);
}

/**
 * For a newsroom that matches letters anywhere in a word: "librar" finds "library" and "libraries".
 * `undefined` when the query as typed already finds every form.
 */
export function stemmedQuery(query: string): string | undefined {
  const typed = query.toLowerCase();
  const stemmed = typed.replace(/[a-z\xdf-\xff]+/g, stemOf);
  return stemmed === typed ? undefined : stemmed;
}
