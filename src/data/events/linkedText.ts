// A description or a place is kept as plain text, with the links that were in it beside it.
import { decodeHTML } from "entities/decode";
import * as z from "zod/mini";

import { domainOf, safeAddress } from "../network/address";
import { shorten } from "../text/text";

/** The words from `start` up to `end` lead to `url`. */
export const linkSchema = z.object({ start: z.number(), end: z.number(), url: z.string() });
export type Link = z.infer<typeof linkSchema>;
export type LinkedText = { text: string; links?: Link[] };

const ANCHOR = /<a\s[^<>]*>|<\/a>/gi;
const HREF = /\shref\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]+))/i;
/** While tags are stripped, each anchor is replaced by its number between two of these. */
const ANCHOR_DELIMITER = "\ufdd0";

const HOST = "(?:[a-z\\d-]{1,63}\\.){1,8}";
const PATH = '[^\\s<>"]';
const WRITTEN_ADDRESS = new RegExp(
  [
    `https?://${PATH}+`,
    `[\\w.+-]{1,64}@${HOST}[a-z]{2,}`,
    `www\\.${HOST}${PATH}+`,
    `${HOST}(?:com|org|net|gov|edu)\\b(?:\\.[a-z]{2}\\b)?(?:/${PATH}*)?`,
    `${HOST}(?:us|ly|gle|me|io|co|tv|be|ca|uk|au|nz|ie)/${PATH}+`,
  ]
    .map((pattern) => `\\b${pattern}`)
    .join("|"),
  "gi",
);

/** Makes markup plain with `toPlain`, and notes where its links' words end up. */
export function readLinkedText(
  markup: string,
  base: string,
  toPlain: (markup: string) => string,
): LinkedText {
  const html = markup.includes("&lt;a ") ? decodeHTML(markup) : markup;
  if (!html.includes("</a>") && !html.includes("</A>")) return { text: toPlain(markup) };
  const urls: (string | undefined)[] = [];
  const delimited = html.replaceAll(ANCHOR_DELIMITER, "").replace(ANCHOR, (tag) => {
    const href = HREF.exec(tag)?.slice(1).join("");
    return (
      ANCHOR_DELIMITER +
      (urls.push(safeAddress(href && decodeHTML(href), base)) - 1) +
      ANCHOR_DELIMITER
    );
  });

  const pieces = toPlain(delimited).split(ANCHOR_DELIMITER);
  const links: Link[] = [];
  let text = "";
  let gap = "";
  for (let index = 0; index < pieces.length; index += 2) {
    const piece = pieces[index];
    const words = piece.trim();
    // The white space on both sides of an anchor becomes one space or one line break.
    gap += words ? piece.slice(0, piece.indexOf(words[0])) : piece;
    if (!words) continue;
    if (text && gap) text += gap.includes("\n") ? "\n" : " ";
    const url = urls[Number(pieces[index - 1])];
    if (url) links.push({ start: text.length, end: text.length + words.length, url });
    text += words;
    gap = piece.slice(piece.trimEnd().length);
  }
  return { text, links: links.length > 0 ? links : undefined };
}

/** At most `limit` characters of text, and as many again of addresses. */
export function shortenLinkedText({ text, links }: LinkedText, limit: number): LinkedText {
  const short = shorten(text, limit);
  const kept: Link[] = [];
  let charactersLeft = limit;
  for (const link of links ?? []) {
    if (link.start >= short.length || link.url.length > charactersLeft) continue;
    kept.push({ ...link, end: Math.min(link.end, short.length) });
    charactersLeft -= link.url.length;
  }
  return { text: short, links: kept.length > 0 ? kept : undefined };
}

/** A stretch of text, and where it leads if it is a link. */
export type TextRun = { text: string; url?: string };

/** The sentence's own full stop or closing bracket is not part of an address. */
function withoutPunctuation(written: string): string {
  const trailing = written.includes("(") ? ".,;:!?'’”*" : ".,;:!?'’”*)]";
  let end = written.length;
  while (trailing.includes(written[end - 1])) end--;
  return written.slice(0, end);
}

function writtenLinks(text: string): Link[] {
  return [...text.matchAll(WRITTEN_ADDRESS)].flatMap(({ 0: written, index: start }) => {
    // An address that was cut short leads nowhere.
    if (written.endsWith("…")) return [];
    const words = withoutPunctuation(written);
    const scheme = /^https?:/i.test(words) ? "" : /^[^/]*@/.test(words) ? "mailto:" : "https://";
    const url = safeAddress(scheme + words);
    return url ? [{ start, end: start + words.length, url }] : [];
  });
}

/** The whole text in runs: its links, the addresses that are written out, and what lies between. */
export function textRuns({ text, links = [] }: LinkedText): TextRun[] {
  const isUnlinked = ({ start, end }: Link): boolean =>
    links.every((link) => link.end <= start || link.start >= end);
  const all = [...links, ...writtenLinks(text).filter(isUnlinked)].sort(
    (a, b) => a.start - b.start,
  );
  const runs = all.flatMap(({ start, end, url }, index) => [
    { text: text.slice(all[index - 1]?.end ?? 0, start) },
    { text: text.slice(start, end), url },
  ]);
  return [...runs, { text: text.slice(all.at(-1)?.end ?? 0) }].filter((run) => run.text !== "");
}

const isWrittenOut = (words: string, url: string): boolean =>
  url.toLowerCase().includes(words.toLowerCase()) && words.includes(".");

/** For another app, which takes plain text: each link's address follows its words. */
export const withAddresses = (linked: LinkedText): string =>
  textRuns(linked)
    .map(({ text, url }) => (url && !isWrittenOut(text, url) ? `${text} (${url})` : text))
    .join("");

/** For a card, where nothing can be tapped: a written web address is cut down to its host. */
export function withHostsOnly(linked: LinkedText): string {
  // Most places hold no address, and on Hermes the pattern that finds one is slow.
  if (!/\.[a-z\d]/i.test(linked.text)) return linked.text;
  return textRuns(linked)
    .map(({ text, url }) => (url && isWrittenOut(text, url) && domainOf(url)) || text)
    .join("");
}
