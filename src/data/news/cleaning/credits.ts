// Picture credits written as ordinary text. A credit names its maker and says nothing else.

const LONGEST_CREDIT = 160;
const PICTURE = "(?:photo(?:graph)?|image|illustration|graphic|video)s?";
const LEAD_IN = new RegExp(
  `^(?:(?:(?:featured|file|staff|courtesy|contributed|submitted|ap) )?${PICTURE}` +
    "(?: credits?| source)?(?::| ?/| by | courtesy| via | provided)|credits?:|courtesy(?: of |:))",
  "i",
);
const WHOLE = new RegExp(
  `^(?:(?:file|staff|courtesy|contributed|submitted) ${PICTURE}\\.?$|${PICTURE} credits?:|© ?\\d{4})`,
  "i",
);
const NAME_AND_OUTLET = /^[^\s/]+(?: [^\s/]+){1,4} ?\/ ?[^/]+$/;
/** The only words that a credit writes in lower case. */
const LINKING_WORDS = new Set(
  "of the and for via by from on de la van von staff file photo courtesy used with permission".split(
    " ",
  ),
);

const namesOnly = (text: string): boolean =>
  text.split(" ").every((word) => {
    const ordinary = /^([a-z]+)[.,]?$/.exec(word);
    return !ordinary || LINKING_WORDS.has(ordinary[1]);
  });

function isCredit(text: string, slashIsEnough: boolean): boolean {
  if (WHOLE.test(text)) return true;
  const leadIn = LEAD_IN.exec(text);
  if (leadIn) return namesOnly(text.slice(leadIn[0].length));
  return (
    slashIsEnough && /^[A-ZÀ-Þ]\D+$/.test(text) && NAME_AND_OUTLET.test(text) && namesOnly(text)
  );
}

/**
 * Where a line's credit starts: 0 for "Photo by Ann Lee", later for a sentence followed by
 * "(Ann Lee/The Courier)", and -1 when it has none.
 */
export function creditStart(text: string, afterPicture: boolean): number {
  const closer = text[text.length - 1];
  if (closer === ")" || closer === "]") {
    const start = text.lastIndexOf(closer === ")" ? "(" : "[");
    const standsApart =
      start === 0 || /[.!?]["”’]? $/.test(text.slice(Math.max(start - 3, 0), start));
    const fits = start >= 0 && standsApart && text.length - start < LONGEST_CREDIT;
    if (fits && isCredit(text.slice(start + 1, -1), true)) return start;
  }
  // A line that starts in lower case carries a sentence on.
  const mayBe = text.length < LONGEST_CREDIT && !(text[0] >= "a" && text[0] <= "z");
  return mayBe && isCredit(text, afterPicture) ? 0 : -1;
}
