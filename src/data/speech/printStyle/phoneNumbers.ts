// Numbers that are dialled are said a digit at a time: "called 911" is "called 9 1 1".
import { wordAfter } from "./context";
import { anyOf, type Context, type Rule, type Say } from "./rule";

const SERVICE_NUMBER = anyOf("211 311 411 511 711 811 911 988");

const DIALS = anyOf(
  "call calls called calling dial dials dialed dialled dialing text texts texted texting " +
    "phone phones phoned phoning contact contacted contacting",
);
/** As in "called 911", "a call to 911" and "Lifeline at 988". */
const AFTER_DIALING = new RegExp(
  `\\b(?:${DIALS}(?: (?:to|into))?|(?:hot|life|help)line(?: at| is|,|:)?|told|phone with|report\\w*(?: [a-z]+){0,3} to) \\(?(?:\\d{3},? or )?$`,
  "i",
);
/** As in "a 911 dispatcher". */
const BEFORE_SERVICE = new RegExp(
  `^ ${anyOf(
    "call caller dispatch dispatchers? operators? centers? systems? services? emergency " +
      "communications tapes? audio recordings? transcripts? logs? line hotline lifeline outages? " +
      "app request fee surcharge suicide crisis",
  )}\\b`,
  "i",
);
/** As in "a total of 911 calls" and "911 calls last year". */
const AFTER_COUNTING =
  /\b(?:total of|than|about|nearly|some|exactly|only|all|logged|handled|answered|fielded|responded to) $/i;
const BEFORE_PERIOD = /^ \w+ (?:last|this|a|per|in (?:\d{4}|[A-Z]))/;

function isDialled(number: string, { before, after }: Context): boolean {
  if (AFTER_DIALING.test(before)) {
    // "They called 911 voters" is a count.
    return !/^(?!minutes|seconds|moments|hours|dispatchers|operators)(?:[a-z]{3,}[^s]s|people)$/.test(
      wordAfter(after),
    );
  }
  if (!/^ (?:calls|callers|requests)\b/i.test(after)) return BEFORE_SERVICE.test(after);
  if (/(?:\d|\b(?:several|many|multiple|two|three|numerous)) $/i.test(before)) return true;
  return number === "911" && !AFTER_COUNTING.test(before) && !BEFORE_PERIOD.test(after);
}

/** A comma between the groups makes the voice pause. */
const inDigits = (number: string): string =>
  (number.match(/\d+|[A-Z]+/g) ?? [])
    .map((group) => (/\d/.test(group) ? group.split("").join(" ") : group))
    .join(", ");

const standsAlone = ({ before, after }: Context): boolean =>
  !/[\w$#/–-]$|\d[.,]$/.test(before) && !/^(?:[\w%]|[-–.,/]\d)/.test(after);

const MENTIONS_PHONE = new RegExp(
  `\\b(?:${DIALS}|tel|telephone|fax|hotline|reached|info|information)\\b(?:.* (?:at|to|is|or)|[.:])? $`,
  "i",
);

const sayLongNumber: Say = ([number], context) => {
  if (number.endsWith("-")) return `${inDigits(number)}, `;
  return standsAlone(context) ? inDigits(number) : undefined;
};

const sayShortNumber: Say = ([number, line], context) => {
  const isCount =
    /^ (?:[a-z]{3,}s|people|vote)\b/.test(context.after) && !/^ \w+days\b/.test(context.after);
  const isPhone =
    line[0] === "0" ||
    ((line.length === 4 ? MENTIONS_PHONE : /\btext/i).test(context.before) && !isCount);
  return isPhone && standsAlone(context) ? inDigits(number) : undefined;
};

export const PHONE_NUMBERS: Rule[] = [
  {
    // 617-555-0142, (617) 555-0142, 1-800-555-HELP
    form: /(?:\+?1[-. ])?(?:\(\d{3}\)[ -]?|\d{3}[-–./ ])\d{3}[-–.](?:\d{4}|[A-Z]{4})|1-8\d\d-(?=[A-Z])/g,
    say: sayLongNumber,
  },
  {
    // A local number, or one to text. Both look like a range, such as "500-1000 people".
    needs: ["-"],
    form: /[2-9]\d\d-(\d{3,4})/g,
    say: sayShortNumber,
  },
  {
    needs: ["11", "988"],
    form: new RegExp(SERVICE_NUMBER, "g"),
    say: ([number], context) =>
      standsAlone(context) && isDialled(number, context) ? inDigits(number) : undefined,
  },
  {
    needs: ["-1-1", "9-8-8"],
    form: /[2-9]-1-1|9-8-8/g,
    say: ([number], context) =>
      // "5-1-1" is also a vote, or a team's record.
      standsAlone(context) && (number[0] === "9" || isDialled(number, context))
        ? number.replaceAll("-", " ")
        : undefined,
  },
  { needs: ["xt"], form: /\b[Ee]xt\.? ?(?=\d)/g, say: () => "extension " },
];
