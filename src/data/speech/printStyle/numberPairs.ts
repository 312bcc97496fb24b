// Numbers joined by a dash: a vote, a score, a range, a span of years, or none of these.
import { isName, NUMBER, rangeWord, wordBefore } from "./context";
import { anyOf, type Context, type Rule } from "./rule";

/** After one of these the numbers are a name, as in "Ordinance 24-31". */
const AFTER_LABEL = new RegExp(
  `(?:\\b${anyOf(
    "Act Amendment Article Bill Case Chapter Class Code District Division Docket Flight Form Law " +
      "Local Measure Model Order Ordinance Permit Petition Policy Precinct Proposition Question " +
      "Region Resolution Room Route Rule Section Title Unit Ward [HS]B [Nn]umber",
  )} |#)$`,
);

/** Before one of these the numbers are a height, a formation or a figure of speech. */
const BEFORE_NOT_RANGE = new RegExp(
  `^(?:,? (?:and )?\\d{3}[ -](?:pound|lb)| ${anyOf(
    "guard forward center senior junior sophomore freshman quarterback receiver lineman " +
      "linebacker pitcher right-hander left-hander frame tall " +
      "defense zone formation count pitch fastball double punch finish vision hindsight raffle " +
      "attacks store",
  )}\\b(?! citizens))`,
);
const AFTER_HEIGHT = /\b(?:stands|standing|listed at) $/;

/** Said as two numbers, unless the words beside them show a score. */
const IDIOMS = new Set(["24-7", "50-50", "20-20"]);

const CONTEST_VERB = anyOf(
  "vot(?:e|es|ed|ing) approv(?:e|es|ed) pass(?:es|ed)? fail(?:s|ed)? reject(?:s|ed)? adopt(?:s|ed) " +
    "den(?:ies|ied) agreed decided rul(?:es|ed) upheld overturned confirmed tabled carried cleared " +
    "split deadlocked OK['’]?[ds] backed endorsed advanced " +
    "win wins won winning beat beats beating defeat(?:s|ed|ing)? los(?:e|es|t|ing) fell falls " +
    "led leads? leading trail(?:s|ed|ing) tied? ties tying edg(?:es|ed) top(?:s|ped) downed routed " +
    "upset swept blanked outscor(?:ed|ing) outshot outrebounded shut rallied prevailed triumphed " +
    "crushed outlasted dominated cruised rolled stunned dropped took ended finished " +
    "scored? final margin tally ahead up down made",
);
const CONTEST_NOUN = anyOf(
  "votes? decision ruling majority opinion margin split tie deadlock approval verdict " +
    "wins? victory victories loss defeat lead advantage deficit edge score final draw shutout rout " +
    "upset triumph sweep run blowout thriller game halftime",
);
const MENTIONS_CONTEST = new RegExp(`\\b(?:${CONTEST_VERB}|${CONTEST_NOUN})\\b`, "i");
const BEFORE_CONTEST_NOUN = new RegExp(`^(?: [\\w-]+)? ${CONTEST_NOUN}\\b`, "i");
/** As in "beat the Otters 24-7". */
const AFTER_CONTEST_VERB = new RegExp(
  `\\b${CONTEST_VERB}(?: the| by| of| was)?(?: [A-Z]\\S*)*,? $`,
);

/** A team's wins and losses, which are said with "and". */
const AFTER_RECORD =
  /\b(?:record (?:of|is|was|to|at)|(?:improv\w+|fell|falls|dropp?\w*|mov\w+) to|went|is now|are now|started) $/i;
const BEFORE_RECORD =
  /^ (?:record|mark|start|season|overall|on the (?:season|year)|(?:this|last) season|in (?:the )?(?:league|conference|district))\b/;

/** After these even falling numbers are a range, as in "open 9-5". */
const AFTER_RANGE_WORD = /\b(?:from|between|open|hours|ages?|aged|grades?|pages|\w+days?),? $/i;

const valueOf = (figure: string): number => parseFloat(figure.replaceAll(",", ""));

/** "2026-27" ends in 2027, and "1999-00" in 2000. */
function endYear(start: string, end: string): number | undefined {
  if (!/^(?:1[6-9]|20)\d\d$/.test(start) || !/^\d\d$/.test(end)) return undefined;
  const span = (Number(end) - Number(start.slice(2)) + 100) % 100;
  const isSameCentury = Number(end) > Number(start.slice(2));
  return isSameCentury || (span > 0 && span < 20) ? Number(start) + span : undefined;
}

function isRecord({ before, after }: Context): boolean {
  if (BEFORE_RECORD.test(after) && !/^ season-/.test(after)) return true;
  // As in "the Otters (10-2)".
  const isInBrackets = before.endsWith("(") && /^(?:\)|, \d+-\d)/.test(after);
  if (isInBrackets) return isName(wordBefore(before.slice(0, -1))) && !/ vot/.test(before);
  return AFTER_RECORD.test(before) && !BEFORE_CONTEST_NOUN.test(after) && !/\bvote /.test(before);
}

const isContest = ({ before, after }: Context): boolean =>
  MENTIONS_CONTEST.test(before) || MENTIONS_CONTEST.test(after);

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
  const isSmall = /^\d{1,2}$/.test(first) && /^\d{1,2}$/.test(second);
  if (isSmall && (BEFORE_NOT_RANGE.test(after) || AFTER_HEIGHT.test(before))) return undefined;
  if (/^\d{1,3}$/.test(first) && isRecord(context)) return `${first} and ${second}`;
  // A phone number without its area code, or a ZIP code with its last four digits.
  if (/^(?:\d{3}|\d{5})$/.test(first) && /^\d{4}$/.test(second) && !second.endsWith("00"))
    return undefined;
  const isRising = valueOf(first) < valueOf(second);
  return isRising || AFTER_RANGE_WORD.test(before) || isContest(context)
    ? range(second)
    : undefined;
}

const FIGURE = `${NUMBER}(?:%|st|nd|rd|th|s)?`;

export const NUMBER_PAIRS: Rule[] = [
  {
    needs: ["-", "–"],
    form: new RegExp(`\\b(${FIGURE})[-–](${FIGURE})(?:[-–](\\d+))?`, "g"),
    say([, first, second, third], context) {
      const { before, after } = context;
      // Part of a longer name or number, as in "F-16-2" or "1:30-2".
      if (/[\w][-–:/.]$/.test(before) || /^(?:\w|[-–:/.]\d)/.test(after)) return undefined;
      if (AFTER_LABEL.test(before)) return undefined;
      if (!third) return sayPair(first, second, context);
      if (first.length > 3 || third.length > 2) return undefined;
      if (isRecord(context)) return `${first}, ${second} and ${third}`;
      const isVote = /\bvot\w+ (?:was )?$/i.test(before) || /^ vote\b/.test(after);
      return isVote ? `${first} to ${second} to ${third}` : undefined;
    },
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
