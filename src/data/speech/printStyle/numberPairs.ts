// Numbers joined by a dash: a vote, a score, a range, a span of years, or none of these.
import {
  followsNameAndBracket,
  followsNameAndComma,
  isName,
  NUMBER,
  possibleNoun,
  rangeWord,
  wordBefore,
} from "./context";
import { anyOf, type Context, type Rule, type Say } from "./rule";

/** After one of these the numbers are a name, as in "Ordinance 24-31". */
const AFTER_LABEL = new RegExp(
  `(?:\\b${anyOf(
    "Act Amendment Apartment Article Bill Case Chapter Class Code District Division Flight Form Item " +
      "Law Local Measure Order Ordinance Permit Petition Policy Proposition Question Region " +
      "Resolution Route Rule Suite Title Unit Ward [HS]B [Dd]ocket [Nn]umber [Rr]oom [Ss]ection",
  )} |#)$`,
);

/** Before one of these the numbers are a height, a formation, a figure of speech or shots made. */
const BEFORE_NOT_RANGE = new RegExp(
  `^(?:,? (?:and )?\\d{3}[ -](?:pound|lb)| (?:from|at) the (?:line|field|floor|plate)| ${anyOf(
    "guard forward center senior junior sophomore freshman quarterback receiver lineman " +
      "linebacker pitcher right-hander left-hander frame tall " +
      "defense zone formation count pitch fastball double punch finish vision hindsight raffle " +
      "store clerk shooting passing passes free.throws",
  )}\\b(?! citizens))`,
);
const AFTER_HEIGHT = /\b(?:stands|standing|listed at) $/;

/** Said as two numbers, unless the words beside them show a score. */
const IDIOMS = new Set(["24-7", "50-50", "20-20"]);

/** The attacks of 2001, and not ages 9 to 11. */
const isSeptember11 = ({ before, after }: Context): boolean =>
  /^ (?:attacks|terror\w*|memorial|anniversary|victims|commission)\b/i.test(after) ||
  (/\b(?:on|after|since|before) $/i.test(before) && !/^ [a-z]{3,}s\b/.test(after));

const CONTEST_VERB = anyOf(
  "vot(?:e|es|ed|ing) approv(?:e|es|ed) pass(?:es|ed)? fail(?:s|ed)? reject(?:s|ed)? adopt(?:s|ed) " +
    "den(?:ies|ied) agreed decided rul(?:es|ed) upheld overturned confirmed tabled carried cleared " +
    "split deadlocked OK['’]?[ds] backed endorsed advanced " +
    "win wins won winning beat beats beating defeat(?:s|ed|ing)? los(?:e|es|t|ing) fell falls " +
    "led leads? leading trail(?:s|ed|ing) tied? ties tying edg(?:es|ed) top(?:s|ped) downed routed " +
    "upset swept blanked outscor(?:ed|ing) outshot outrebounded shut rallied prevailed triumphed " +
    "crushed outlasted dominated cruised rolled stunned dropped took ended finished " +
    "scored? ahead past over against",
);
const CONTEST_NOUN = anyOf(
  "votes? decision ruling majority opinion margin split tie deadlock approval verdict " +
    "wins? victory victories loss defeat lead advantage deficit edge score final draw shutout rout " +
    "upset triumph sweep run blowout thriller game half halftime tally",
);
const MENTIONS_CONTEST = new RegExp(`\\b(?:${CONTEST_VERB}|${CONTEST_NOUN})\\b`, "i");
const BEFORE_CONTEST_NOUN = new RegExp(
  `^(?: (?!in |on |at |for |after |during )[\\w-]+){0,2} ${CONTEST_NOUN}\\b`,
  "i",
);
/** As in "beat the Otters 24-7". */
const AFTER_CONTEST_VERB = new RegExp(
  `\\b${CONTEST_VERB}(?: the| by| of| was)?(?: [A-Z]\\S*)*,? $`,
);

/** A team's wins and losses, which are said with "and". */
const AFTER_RECORD =
  /\b(?:record (?:of|is|was|to|at)|(?:improv\w+|fell|falls|dropp?\w*|mov\w+) to|went|going|a combined|is now|are now|started|(?:ended|finished) the season) $/i;
const BEFORE_RECORD =
  /^ (?:record|mark|start|season|overall|on the (?:season|year)|(?:this|last) season|in (?:the )?(?:league|conference|district|regular season))\b/;

/** As in "the vote was 5-2" and "it was 2-0". */
const AFTER_RESULT_IS = new RegExp(
  `\\b(?:[Ii]t|tied|odds|ratio|range|${CONTEST_NOUN})\\b[^,]{0,30} $`,
);

/** After these even falling numbers are a range, as in "open 9-5". */
const AFTER_RANGE_WORD =
  /\b(?:from|between|open|hours|ages?|aged|grades?|pages|works?|\w+days?)(?:,| are| is)? $/i;

const valueOf = (figure: string): number => parseFloat(figure.replaceAll(",", ""));

/** "2026-27" ends in 2027, and "1999-00" in 2000. */
function endYear(start: string, end: string): number | undefined {
  if (!/^(?:1[6-9]|20)\d\d$/.test(start) || !/^\d\d$/.test(end)) return undefined;
  const span = (Number(end) - Number(start.slice(2)) + 100) % 100;
  const isSameCentury = Number(end) > Number(start.slice(2));
  return isSameCentury || (span > 0 && span < 20) ? Number(start) + span : undefined;
}

function isRecord(wins: number, losses: number, { before, after }: Context): boolean {
  // "5-10 season tickets" and "going 40-50 mph" are ranges.
  if (BEFORE_RECORD.test(after)) return !/^ \w+(?:-| [a-z]{3,}s\b)/.test(after);
  if (/\b(?:vot|pass|approv)e/.test(before)) return false;
  // As in "the Otters (10-2, 5-1)", but not "Kids (5-12)".
  const opening = before.replace(/\(\d+-\d+, $/, "(");
  if (followsNameAndBracket(opening) && !/^ [a-z]/.test(after))
    return wins >= losses || /\b[Tt]he (?:[A-Z]\S* )+\($/.test(opening);
  // "Lows fell to 20-25" is a range too.
  return AFTER_RECORD.test(before) && possibleNoun(after) === "" && (wins >= losses || wins < 20);
}

/** Rising numbers are a range, and others a vote or a score, unless the words beside them cast doubt. */
function isSaidWithTo(first: number, second: number, { before, after }: Context): boolean {
  const isRising = first < second;
  if (AFTER_RANGE_WORD.test(before) || BEFORE_CONTEST_NOUN.test(after)) return true;
  // "The Otters, 8-2, play" is a record, but "passed the Senate, 30-20," is a vote.
  if (!isRising && followsNameAndComma(before) && after.startsWith(",")) {
    return MENTIONS_CONTEST.test(before);
  }
  // "Eastgate 14-7" is a score, but "Engine 14-7" is a name.
  if (isName(wordBefore(before)) && before.trim().includes(" ")) {
    const isCount = isRising && /^(?:-[a-z]| [a-z]{3,}s\b| percent| people)/.test(after);
    return isCount || MENTIONS_CONTEST.test(before) || MENTIONS_CONTEST.test(after);
  }
  if (isRising && (first >= 100 || /^(?:-| [a-z])/.test(after))) return true;
  // "She is 6-2" may be a height or a record.
  if (/(?:\b(?:is|are|was|were|at)|['’]s) $/.test(before)) return AFTER_RESULT_IS.test(before);
  // So may "the 6-2 Otters", and "37-11 Main St." is a house.
  return isRising || !/^ [A-Z\d](?!\w+day)/.test(after);
}

function sayPair(first: string, second: string, context: Context): string | undefined {
  const { before, after } = context;
  const range = (end: string | number): string => `${first} ${rangeWord(before)} ${end}`;
  const year = endYear(first, second);
  if (year) return range(year);
  if (/^0\d/.test(first) || /^0\d/.test(second)) return undefined;
  if (/^\d{4}$/.test(first) && valueOf(first) < valueOf(second)) return range(second);

  const isPlainlyScore = AFTER_CONTEST_VERB.test(before) || BEFORE_CONTEST_NOUN.test(after);
  if (IDIOMS.has(`${first}-${second}`) && (first === second || !isPlainlyScore)) {
    return `${first} ${second}`;
  }
  // The shop.
  if (first === "7" && second === "11" && /\b(?:a|the) $/i.test(before)) return undefined;
  if (first === "9" && second === "11" && isSeptember11(context)) return "9 11";
  const isSmall = /^\d{1,2}$/.test(first) && /^\d{1,2}$/.test(second);
  if (isSmall && (BEFORE_NOT_RANGE.test(after) || AFTER_HEIGHT.test(before))) return undefined;
  if (/^\d{1,3}$/.test(first) && isRecord(valueOf(first), valueOf(second), context))
    return `${first} and ${second}`;
  // As in "a 1-800 number".
  if (first === "1" && /^8\d\d$/.test(second)) return undefined;
  // A phone number without its area code, or a ZIP code with its last four digits.
  if (/^(?:\d{3}|\d{5})$/.test(first) && /^\d{4}$/.test(second) && !second.endsWith("00"))
    return undefined;
  return isSaidWithTo(valueOf(first), valueOf(second), context) ? range(second) : undefined;
}

const FIGURE = `${NUMBER}(?:%|st|nd|rd|th|s)?`;

const sayDashedNumbers: Say = ([, first, second, third], context) => {
  const { before, after } = context;
  // Part of a longer name or number, as in "F-16-2" or "1:30-2".
  if (/[\w][-–:/.]$/.test(before) || /^(?:\w|[-–:/.]\d)/.test(after)) return undefined;
  if (AFTER_LABEL.test(before)) return undefined;
  if (!third) return sayPair(first, second, context);
  if (first.length > 3 || third.length > 2) return undefined;
  if (isRecord(valueOf(first), valueOf(second), context)) return `${first}, ${second} and ${third}`;
  const isVote = /\b(?:vot\w+(?: was)?|passed|failed) $/i.test(before) || /^ vote\b/.test(after);
  return isVote ? `${first} to ${second} to ${third}` : undefined;
};

export const NUMBER_PAIRS: Rule[] = [
  {
    needs: ["-", "–"],
    form: new RegExp(`\\b(${FIGURE})[-–](${FIGURE})(?:[-–](\\d+))?`, "g"),
    say: sayDashedNumbers,
  },
  {
    needs: ["K-", "K–"],
    form: /\b([Gg]rades (?:[Pp]re-?)?K)[-–](?=\d)/g,
    say: ([, start]) => `${start} through `,
  },
  {
    needs: ["/"],
    form: /\b(?:24\/7|9\/11|50\/50)(?![\d/])/g,
    say: ([idiom], { before }) => (before.endsWith("/") ? undefined : idiom.replace("/", " ")),
  },
];
