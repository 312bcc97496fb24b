// "Erie, Pa.," is "Erie, Pennsylvania,".
import { followsNameAndComma, precedesName, sentenceGoesOn } from "./context";
import { type AbbreviationTable, anyOf, type Context, type Rule, type Say } from "./rule";

/** The name, the postal code, and any abbreviations, with AP's first. */
const STATES = [
  ["Alabama", "AL", "Ala."],
  ["Alaska", "AK"],
  ["Arizona", "AZ", "Ariz."],
  ["Arkansas", "AR", "Ark."],
  ["California", "CA", "Calif."],
  ["Colorado", "CO", "Colo."],
  ["Connecticut", "CT", "Conn."],
  ["Delaware", "DE", "Del."],
  ["Florida", "FL", "Fla."],
  ["Georgia", "GA", "Ga."],
  ["Hawaii", "HI"],
  ["Idaho", "ID"],
  ["Illinois", "IL", "Ill."],
  ["Indiana", "IN", "Ind."],
  ["Iowa", "IA"],
  ["Kansas", "KS", "Kan.", "Kans."],
  ["Kentucky", "KY", "Ky."],
  ["Louisiana", "LA", "La."],
  ["Maine", "ME"],
  ["Maryland", "MD", "Md."],
  ["Massachusetts", "MA", "Mass."],
  ["Michigan", "MI", "Mich."],
  ["Minnesota", "MN", "Minn."],
  ["Mississippi", "MS", "Miss."],
  ["Missouri", "MO", "Mo."],
  ["Montana", "MT", "Mont."],
  ["Nebraska", "NE", "Neb.", "Nebr."],
  ["Nevada", "NV", "Nev."],
  ["New Hampshire", "NH", "N.H."],
  ["New Jersey", "NJ", "N.J."],
  ["New Mexico", "NM", "N.M."],
  ["New York", "NY", "N.Y."],
  ["North Carolina", "NC", "N.C."],
  ["North Dakota", "ND", "N.D."],
  ["Ohio", "OH"],
  ["Oklahoma", "OK", "Okla."],
  ["Oregon", "OR", "Ore."],
  ["Pennsylvania", "PA", "Pa.", "Penn."],
  ["Rhode Island", "RI", "R.I."],
  ["South Carolina", "SC", "S.C."],
  ["South Dakota", "SD", "S.D."],
  ["Tennessee", "TN", "Tenn."],
  ["Texas", "TX", "Tex."],
  ["Utah", "UT"],
  ["Vermont", "VT", "Vt."],
  ["Virginia", "VA", "Va."],
  ["Washington", "WA", "Wash."],
  ["West Virginia", "WV", "W.Va."],
  ["Wisconsin", "WI", "Wis.", "Wisc."],
  ["Wyoming", "WY", "Wyo."],
];

/** These are also words, names or initials: "went to Mass.", "N.C. Wyeth". */
const AMBIGUOUS = new RegExp(
  `^(?:${anyOf("Ala Ark Conn Del Ill Ind Kan La Mass Md Miss Mo Mont Ore Pa Penn Tex Wash")}|[NRS]\\.[A-Z])\\.$`,
);

const NAMES = new Map(STATES.flatMap((row) => row.map((spelling) => [spelling, row[0]])));

/** Takes a state's name, postal code or abbreviation, with or without its last dot. */
export const stateNamed = (spelling: string): string | undefined =>
  NAMES.get(spelling) ?? NAMES.get(`${spelling}.`);

/** As in "Mass. Gov. Reyes", "the Pa. House" and "Mass. Ave." */
const BEFORE_STATE_BODY = new RegExp(
  `^ ${anyOf(
    "Ave Gov Governor Lt Sens? Senator Reps? House Senate Legislature Assembly State Supreme Superior " +
      "Attorney Secretary Department Dept Board Commission National Lottery Turnpike Democrats? Republicans? GOP",
  )}\\b`,
);
const precedesStateBody = (after: string): boolean => BEFORE_STATE_BODY.test(after);

/** As in "across Pa." and "western Mass." */
const AFTER_REGION_WORD = /\b(?:across|throughout|central|upstate|(?:north|south|east|west)\w*) $/i;

const isState = ({ before, after }: Context): boolean =>
  followsNameAndComma(before) ||
  AFTER_REGION_WORD.test(before) ||
  precedesStateBody(after) ||
  /^(?:[,;]|['’]s| [a-z]| \d{5}\b)/.test(after);

const wordsOf = (isIncluded: (abbreviation: string) => boolean): Record<string, string> =>
  Object.fromEntries(
    [...NAMES].filter(([spelling]) => spelling.endsWith(".") && isIncluded(spelling)),
  );

export const STATE_ABBREVIATIONS: AbbreviationTable[] = [
  {
    // After a town's name AP style has a comma, so a bare dot there ends the sentence.
    words: wordsOf((word) => word !== "Del."),
    when: ({ before, after }) => followsNameAndComma(before) && !precedesStateBody(after),
    mayEndSentence: true,
  },
  { words: wordsOf((word) => !AMBIGUOUS.test(word)) },
  { words: wordsOf((word) => AMBIGUOUS.test(word) && word !== "Del."), when: isState },
  // Two letters, as in "N.J.", are initials only before a name.
  { words: wordsOf((word) => /^.\..\.$/.test(word)), when: ({ after }) => !precedesName(after) },
  {
    // "in Pa." is the state, but "in Mass." may be a church service.
    words: wordsOf((word) => AMBIGUOUS.test(word) && word !== "Mass."),
    when: ({ before, after }) => /\b[Ii]n $/.test(before) && !precedesName(after),
  },
  {
    // Before a name it may be "Delegate".
    words: { "Del.": "Delaware" },
    when: ({ before, after }) =>
      precedesStateBody(after) ||
      sentenceGoesOn(after) ||
      (followsNameAndComma(before) && !precedesName(after)),
  },
];

const sayZipCode: Say = ([, spelling, zip]) => {
  const state = stateNamed(spelling);
  return state && `, ${state} ${zip.split("").join(" ")}`;
};

export const STATE_FORMS: Rule[] = [
  { needs: ["W. Va."], form: /\bW\. Va\./g, say: () => "W.Va." },
  {
    // Without a ZIP code, "PA" and "MD" may be someone's profession.
    needs: [", "],
    form: /, ([A-Z][A-Za-z.]+) (\d{5})\b(?!-)/g,
    say: sayZipCode,
  },
];
