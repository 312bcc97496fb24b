// Picture credits written as ordinary text. A credit names its maker and says nothing else.

const LONGEST_CREDIT = 160;
const PICTURE = "(?:photo(?:graph)?|image|illustration|graphic|video)s?";
/** These make a credit whatever follows them. */
const DEFINITE_CREDIT = `(?:file|staff|courtesy|contributed|submitted) ${PICTURE}\\.?$|${PICTURE} credits?:|© ?\\d{4}`;
/** These can also start a sentence ("Video by a neighbor shows"), so only names may follow. */
const CREDIT_PREFIX =
  `(?:(?:featured|file|staff|courtesy|contributed|submitted|ap) )?${PICTURE}` +
  "(?: credits?| source)?(?::| ?/| by | courtesy| via | provided)|credits?:|courtesy(?: of |:)";
const CREDIT_START = new RegExp(`^(?:${DEFINITE_CREDIT}|(${CREDIT_PREFIX}))`, "i");
const NAME_AND_OUTLET = /^[A-ZÀ-Þ][^\s/\d]*(?: [^\s/\d]+){1,4} ?\/ ?[^/\d][^/]*$/;
/** The only words that a credit writes in lower case. */
const LINKING_WORDS = new Set(
  (
    "of the and for via by from on de la van von staff file photo courtesy used with permission " +
    "family author artist city town"
  ).split(" "),
);

const namesOnly = (text: string): boolean =>
  text.split(" ").every((word) => {
    const ordinary = /^([a-z]+)[.,]?$/.exec(word);
    return !ordinary || LINKING_WORDS.has(ordinary[1]);
  });

/** "Ward Two / Ward Three" pairs two things of a kind, and names no photographer. */
function repeatsWord(text: string): boolean {
  const words = text.split(/[ /]+/);
  return new Set(words).size < words.length;
}

/** "Ann Lee/The Courier" is a credit only where one is `expected`: in brackets, or under a picture. */
function isCredit(text: string, expected: boolean): boolean {
  if (text.length > LONGEST_CREDIT || (text[0] >= "a" && text[0] <= "z" && !expected)) return false;
  const match = CREDIT_START.exec(text);
  if (match) return !match[1] || namesOnly(text.slice(match[1].length));
  return expected && NAME_AND_OUTLET.test(text) && namesOnly(text) && !repeatsWord(text);
}

/**
 * Where a line's credit starts: 0 for "Photo by Ann Lee", later for a sentence followed by
 * "(Ann Lee/The Courier)", and -1 when it has none.
 */
export function creditStart(text: string, afterPicture: boolean): number {
  const closer = text[text.length - 1];
  const bracket =
    closer === ")" || closer === "]" ? text.lastIndexOf(closer === ")" ? "(" : "[") : -1;
  if (bracket >= 0) {
    const standsApart =
      bracket === 0 ||
      afterPicture ||
      /[.!?]["”’]? $/.test(text.slice(Math.max(bracket - 3, 0), bracket));
    if (standsApart && isCredit(text.slice(bracket + 1, -1), true)) return bracket;
  }
  if (isCredit(text, afterPicture)) return 0;
  const stop = text.includes("Photo") ? text.lastIndexOf(". Photo") : -1;
  return stop >= 0 && isCredit(text.slice(stop + 2), false) ? stop + 2 : -1;
}
