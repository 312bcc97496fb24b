// "$4.2M" is "4.2 million dollars", and "a $5 fee" is "a 5 dollar fee".
import { describesNextWord, NUMBER, possibleNoun, rangeWord } from "./context";
import { anyOf, type Context, type Rule, type Say } from "./rule";

const SCALES: Record<string, string> = {
  k: "thousand",
  m: "million",
  mm: "million",
  mn: "million",
  mil: "million",
  b: "billion",
  bn: "billion",
  t: "trillion",
};

/** As in "$50/hr". Any other word after the stroke is said as it is. */
const PERIODS = new Map([
  ["hr", "hour"],
  ["wk", "week"],
  ["mo", "month"],
  ["yr", "year"],
  ["lb", "pound"],
  ["gal", "gallon"],
]);

/** A letter after a space is not a scale in "$10 T-shirts" or "$2 M&Ms". */
const SCALE =
  "[ -]?(?:[Tt]housand|[MmBb]illion|[Tt]rillion)|" +
  `(?:${Object.keys(SCALES).join("|")}|MM|[KMBT])| (?:[KMB]|mil|bn)(?![-&.’']\\w)`;
const AMOUNT = `(${NUMBER}|\\.\\d+)(?:(${SCALE})\\b)?`;

type Amount = { figure: string; scale?: string };

function inFigures({ figure, scale }: Amount): string {
  if (!scale) return figure.replace(/\.00$/, "");
  const word = scale.replace(/^[ -]/, "").toLowerCase();
  return `${figure} ${SCALES[word] ?? word}`;
}

const hasCents = (amount: Amount): boolean => /\.\d\d$/.test(inFigures(amount));
const valueOf = ({ figure }: Amount): number => Number(figure.replaceAll(",", ""));

/** After an amount, another word in -s or -ing may be a verb: "$5 buys", "spent $5 fixing". */
const PRICED_THING = new RegExp(
  `^(?:.*(?:[^sg]|ss|[^n]g)|${anyOf(
    "bills bonds bonus bonuses cards checks donations fees fines gifts grants loans meals payments " +
      "prizes rebates scholarships \\S*shirts tickets vouchers",
  )})$`,
  "i",
);

/** After these it is a sum, whatever follows: "about $500 remain". */
const AFTER_SUM_WORD =
  /\b(?:about|nearly|almost|roughly|than|only|just|least|some|is|are|was|were) $/i;

/** A price needs no "a" or "the" before it, as in "buy $5 tickets" and the headline "$4M roof leaks". */
const isPrice = (context: Context): boolean =>
  describesNextWord(context) ||
  (PRICED_THING.test(possibleNoun(context.after)) && !AFTER_SUM_WORD.test(context.before));

function withUnit(amount: Amount, isSingular: boolean): string {
  const count = (figure: string, unit: string): string =>
    `${figure} ${unit}${isSingular || figure === "1" ? "" : "s"}`;
  if (!hasCents(amount)) return count(inFigures(amount), "dollar");
  const [dollars, cents] = amount.figure.split(".");
  const inCents = count(String(Number(cents)), "cent");
  return valueOf(amount) < 1 ? inCents : `${count(dollars, "dollar")} and ${inCents}`;
}

/** "$2 to $3 million" shares its last words, and "$500 to $2 million" does not. */
const sharesScale = (low: Amount, high: Amount): boolean =>
  !low.scale && !!high.scale && valueOf(low) < valueOf(high);

function sayRange(low: Amount, link: string, high: Amount, context: Context): string {
  const isSingular = isPrice(context);
  const isDash = !/[a-z]/.test(link);
  const isAlike = !low.scale === !high.scale && !hasCents(low) && !hasCents(high);
  // In "it rose $10 to $15" each needs its own unit.
  const first =
    sharesScale(low, high) || (isDash && isAlike)
      ? inFigures(low)
      : withUnit(low, isSingular && link !== " and ");
  return `${first} ${isDash ? rangeWord(context.before) : link.trim()} ${withUnit(high, isSingular)}`;
}

const sayDollars: Say = (
  [, figure, scale, link, highFigure, highScale, dollars, period, plus],
  context,
) => {
  // As in "C$5" and "$20s".
  if (/[A-Za-z]$/.test(context.before) || /^\w/.test(context.after)) return undefined;
  const low = { figure, scale };
  const said = link
    ? sayRange(low, link.replace("$", ""), { figure: highFigure, scale: highScale }, context)
    : withUnit(low, dollars ? !dollars.endsWith("s") : isPrice(context));
  if (period) return `${said} per ${PERIODS.get(period) ?? period}`;
  return plus ? `${said} plus` : said;
};

export const MONEY: Rule[] = [
  {
    needs: ["$"],
    form: new RegExp(
      `\\$${AMOUNT}(?:([-–]\\$?| [-–] \\$| (?:to|and|or) \\$)${AMOUNT})?( dollars?\\b)?(?:/([a-z]+)(?:\\.(?=,| [a-z]))?|(\\+|-plus\\b))?`,
      "g",
    ),
    say: sayDollars,
  },
  {
    needs: ["¢"],
    form: /\b(\d+)¢/g,
    say: ([, cents], context) =>
      `${cents} ${cents === "1" || describesNextWord(context) ? "cent" : "cents"}`,
  },
];
