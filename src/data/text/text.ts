const UNEVEN_SPACE = /\s{2,}|[^\S ]/g;

/** Trims, and turns each run of white space into one space. */
export const tidySpaces = (text: string): string => text.trim().replace(UNEVEN_SPACE, " ");

/** Whether it holds a letter or a digit, of any script, and not only punctuation and symbols. */
export const hasWords = (text: string): boolean =>
  /[0-9A-Za-z\u00c0-\u1fff\u3040-\ud7ff]/.test(text);

/** Counts the words of tidy text, whose words are parted by one space or one line break. */
export const countWords = (text: string): number =>
  text === "" ? 0 : text.split(" ").length + text.split("\n").length - 1;

/** Where to end a piece of at most `limit` characters: between words, and never inside an emoji. */
export function cutPoint(text: string, limit: number): number {
  if (text.length <= limit) return text.length;
  const space = text.lastIndexOf(" ", limit);
  if (space > limit / 2) return space;
  let end = limit;
  const joins = (at: number): boolean =>
    /^(?:[\udc00-\udfff\u200d\ufe0f]|\ud83c[\udffb-\udfff])/.test(text.slice(at, at + 2)) ||
    text[at - 1] === "\u200d";
  while (end > limit / 2 && joins(end)) end--;
  return end;
}

export const shorten = (text: string, limit: number): string =>
  text.length <= limit ? text : `${text.slice(0, cutPoint(text, limit - 1))}…`;

/** Joins the parts that are there, so that no separator is left stray. */
export const joinParts = (
  parts: (string | false | null | undefined)[],
  separator = " · ",
): string => parts.filter(Boolean).join(separator);

/** A short id, safe in a link or a file name, that is always the same for the same text. */
export function fingerprint(text: string): string {
  let low = 0x811c9dc5;
  let high = 0x9747b28c;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ code, 0x5bd1e995) ^ (high >>> 15);
  }
  return (high >>> 0).toString(36) + (low >>> 0).toString(36);
}

export function escapeHtml(text: string): string {
  // Most text holds none of these, and on Hermes `includes` is far cheaper than a pattern.
  let escaped = text;
  if (escaped.includes("&")) escaped = escaped.replaceAll("&", "&amp;");
  if (escaped.includes("<")) escaped = escaped.replaceAll("<", "&lt;");
  if (escaped.includes(">")) escaped = escaped.replaceAll(">", "&gt;");
  return escaped;
}

export const escapeAttribute = (text: string): string =>
  text.includes('"') ? escapeHtml(text).replaceAll('"', "&quot;") : escapeHtml(text);
