// "Ann Field, D-Millbrook," is "Ann Field, Democrat of Millbrook,".
import {
  followsNameAndBracket,
  followsNameAndComma,
  isName,
  possibleNoun,
  stopAfter,
  wordBefore,
} from "./context";
import { anyOf, type Rule, type Say } from "./rule";
import { stateNamed } from "./states";

const PARTIES: Record<string, string> = { D: "Democrat", R: "Republican", I: "independent" };

/** As in "D-Day", "R-Rated" and "D-III". */
const NOT_A_PLACE = new RegExp(
  `^(?:(?:[IV]+|[A-Z])\\.?$|${anyOf("Day Rated Value Link Line List League Team Backs Bonds? Beams? Pass")}\\b)`,
);
const MENTIONS_OFFICE = new RegExp(
  `\\b${anyOf(
    "Reps? Sens? Gov Del Representatives? Senators? Governor Congress\\w+ Assembly\\w+ Council\\w+ " +
      "Speaker Leader Mayor President Commissioner",
  )}\\b`,
);

const PLACE_WORD = "(?:(?:St|Mt|Ft)\\. )?[A-Z][A-Za-zÀ-ÿ’'-]*";
const STATE_WITH_DOTS = "[A-Z]\\. ?[A-Z]a?\\b\\.?";
const PLACE = `${STATE_WITH_DOTS}|\\d+(?:st|nd|rd|th)(?: ${PLACE_WORD})*|${PLACE_WORD}(?:(?: |/ ?)${PLACE_WORD})*\\.?`;

function sayPlace(place: string): string {
  if (/^\d/.test(place)) return `the ${place}`;
  const state = stateNamed(place.replace(". ", "."));
  // A district that spans counties, as in "R-Lehigh/Bucks".
  return state ?? place.replace(/\/ ?(?=[^/]*$)/, " and ").replace(/\/ ?/g, ", ");
}

const sayPartyAndPlace: Say = ([, party, place], { before, after }) => {
  if (NOT_A_PLACE.test(place)) return undefined;
  // As in "Sens. Poe and Ray, both D-Salem,".
  const isPlural = /[A-ZÀ-Þ]\S*, (?:both|all) $/.test(before);
  const isClosed = place.endsWith(".") || /^(?:[,;)]|$)/.test(after);
  // An office makes up for a missing comma, or for a surname that is also a word, such as May.
  const isLabel = MENTIONS_OFFICE.test(before)
    ? /[A-ZÀ-Þ]\S*(?:, | \()$/.test(before) && (isClosed || possibleNoun(after) === "")
    : isClosed && (followsNameAndComma(before) || followsNameAndBracket(before));
  if (!isLabel && !(isPlural && isClosed)) return undefined;
  const said = sayPlace(place);
  const members = PARTIES[party] + (isPlural ? "s" : "");
  return `${members} of ${said}${said.endsWith(".") ? "" : stopAfter(place, after, true)}`;
};

export const PARTY_LABELS: Rule[] = [
  {
    needs: ["D-", "R-", "I-", "D–", "R–", "I–"],
    form: new RegExp(`\\b([DRI])[-–](${PLACE})`, "g"),
    say: sayPartyAndPlace,
  },
  {
    // Without an office, "(R)" may mean "right" or a trademark.
    needs: ["(D)", "(R)", "(I)"],
    form: /\(([DRI])\)/g,
    say: ([, party], { before }) =>
      isName(wordBefore(before)) && MENTIONS_OFFICE.test(before)
        ? `(${PARTIES[party]})`
        : undefined,
  },
];
