// Many papers type the byline as the story's first line, and post it from the web desk's account.
import { withoutDateline } from "../../speech/printStyle/datelines";
import type { Draft } from "./draft";
import type { Line } from "./line";
import { HEADING, NESTED } from "./style";

const LONGEST_BYLINE = 120;
const BY = /^(?:(?:Story|Written|STORY|WRITTEN) [Bb]|B)[Yy]:?(?: |$)/;
const JOB =
  "(?:(?:staff|contributing|senior|managing|executive|associate|guest|special|sports|news) )*" +
  "(?:writer|reporter|editor|correspondent|columnist|contributor|intern)s?";
const ENDS_IN_JOB = new RegExp(`(?:^|\\s)${JOB}$`, "i");
const JOB_AFTER_NAME = new RegExp(`^(\\S+ \\S+(?: \\S+)*?),? (${JOB})$`, "i");
const AFTER_NAME_IN_CAPITALS = /^([A-Z]{2,}(?: [A-Z.’'-]+)+) (?=[A-Z][a-z])/;
/** The words that a byline writes in lower case. Any other makes it a sentence. */
const LOWER_CASE_WORD = new RegExp(
  `^(?:${JOB}|staff|contributing|senior|managing|guest|special|sports|news|report|bureau|` +
    "and|with|the|of|for|to|de|del|la|van|von|der)\\W?$|@",
);
/** "By Election Day", "By the Numbers" */
const NOT_A_NAME =
  /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|(?:election|memorial|labor|christmas|opening) day|eve\b(?! \w)|year|next|numbers|demand|the (?:way|book)|any|all|land|sea|\d+)\b/i;
const OUTLET_OR_ADDRESS = /\b(?:service|bureau|press)$|^(?:special to|for the) |^\W*\S*@\S+$/i;

const isInBylineStyle = (text: string): boolean =>
  text.length <= LONGEST_BYLINE &&
  text.split(" ").every((word) => !/^[a-z]/.test(word) || LOWER_CASE_WORD.test(word));

/** Whether the words after "By" are a name, perhaps with a job title or outlet after it. */
function isAuthor(text: string): boolean {
  const name = text.split(/ ?[,|/(—–]/, 1)[0];
  const isName = /^(?:[A-ZÀ-Þ]\S*|the) \S|^(?:Staff|STAFF)$/.test(name);
  return isName && !NOT_A_NAME.test(name) && isInBylineStyle(text);
}

/** A job title, outlet or e-mail address on a line of its own under the name. */
const isAuthorDetail = ({ text, style }: Line, nameLine: Line): boolean =>
  (style & HEADING) <= (nameLine.style & HEADING) &&
  isInBylineStyle(text) &&
  ((ENDS_IN_JOB.test(text) && !/\bthe editor$/i.test(text)) || OUTLET_OR_ADDRESS.test(text));

/** The signs, surest first, that a byline has ended and the story begun on the same line. */
const BYLINE_ENDS: ((author: string, rest: string) => boolean)[] = [
  (author, rest) => (ENDS_IN_JOB.test(author) || /@\S+$/.test(author)) && /^[A-Z“"(]/.test(rest),
  (author, rest) =>
    /^(?:[A-Z]{2}|\()/.test(rest) && withoutDateline(rest) !== rest && !author.endsWith("."),
  (author, rest) => author === author.toUpperCase() && /^[A-Z][a-z]/.test(rest),
];

/** A feed's summary runs the lines together: "By Ann Lee Staff Writer The council met". */
function runInAuthor(text: string): string | undefined {
  const words = text.slice(0, LONGEST_BYLINE).split(" ");
  const authors = words.map((_word, count) => words.slice(0, count).join(" ")).filter(isAuthor);
  for (const endsHere of BYLINE_ENDS) {
    const author = authors.find((one) => endsHere(one, text.slice(one.length + 1)));
    if (author) return author;
  }
  return undefined;
}

/** Joins with "|", which `joinAuthors` uses to tell a name from a job title. */
const joinDetails = ([author, ...details]: string[]): string =>
  [
    author.replace(AFTER_NAME_IN_CAPITALS, "$1 | ").replace(JOB_AFTER_NAME, "$1 | $2"),
    ...details,
  ].join(" | ");

/** Takes a "By …" line out of a finished draft, if only headings precede it, and gives its words. */
export function takeOpeningByline(draft: Draft): string | undefined {
  const start = draft.lines.findIndex(
    ({ text, style }) => text !== "" && (!(style & HEADING) || BY.test(text)),
  );
  const by = start >= 0 && !(draft.lines[start].style & NESTED) && BY.exec(draft.lines[start].text);
  if (!by) return undefined;
  const lines = draft.lines.slice(start).filter(({ text }) => text !== "");
  // Drupal puts "By" in a label, apart from the name.
  const nameIndex = lines[0].text === by[0] && lines.length > 1 ? 1 : 0;
  const nameLine = lines[nameIndex];
  const text = nameLine.text.replace(BY, "");

  if (!isAuthor(text)) {
    const author = runInAuthor(text);
    if (!author) return undefined;
    nameLine.text = text.slice(author.length + 1);
    return joinDetails([author]);
  }
  let end = nameIndex + 1;
  while (end < lines.length && isAuthorDetail(lines[end], nameLine)) end++;
  if (lines[end]?.afterBreak && /^[a-z]/.test(lines[end].text)) return undefined;
  const byline = joinDetails([text, ...lines.slice(nameIndex + 1, end).map((line) => line.text)]);
  for (const line of lines.slice(0, end)) draft.eraseText(line);
  return byline;
}
