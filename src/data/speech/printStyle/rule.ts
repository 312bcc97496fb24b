// The two shapes that the tables in this folder take. See docs/speech.md.

/** The text on either side of a form, within its sentence. */
export type Context = { before: string; after: string };

/** Takes the match and its groups. Gives the words to say, or nothing to leave it as written. */
export type Say = (match: string[], context: Context) => string | undefined;

/** A form that a pattern finds, such as "$4.2M". */
export type Rule = {
  /** A sentence is searched only if it holds one of these, since patterns are slow on Hermes. */
  needs?: string[];
  /** It must have the `g` flag. */
  form: RegExp;
  say: Say;
};

/** Capitalised abbreviations that are said in full under the same condition. */
export type AbbreviationTable = {
  /** A key without a dot also matches with one. */
  words: Record<string, string>;
  /** Without this, the words are always said in full. */
  when?: (context: Context) => boolean;
  /** It follows a name, so its dot may end a sentence too, as in "on Elm St. Neighbors said". */
  mayEndSentence?: boolean;
};

/** How far a rule can see. The limit keeps the time in step with a sentence's length. */
const CONTEXT_LENGTH = 70;

const contextOf = (text: string, start: number, end: number): Context => ({
  before: text.slice(Math.max(start - CONTEXT_LENGTH, 0), start),
  after: text.slice(end, end + CONTEXT_LENGTH),
});

export function applyRule(text: string, { needs, form, say }: Rule): string {
  if (needs && !needs.some((part) => text.includes(part))) return text;
  let said = "";
  let copied = 0;
  for (let match = form.exec(text); match; match = form.exec(text)) {
    const end = form.lastIndex;
    const words = say(match, contextOf(text, match.index, end));
    if (words === undefined) continue;
    said += text.slice(copied, match.index) + words;
    copied = end;
  }
  return said + text.slice(copied);
}

/** Part of a pattern, which matches any of the words. They are given with spaces between. */
export const anyOf = (words: string): string => `(?:${words.replaceAll(" ", "|")})`;
