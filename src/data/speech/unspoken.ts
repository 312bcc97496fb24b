// What is neither said nor shown in the player: emoji, stray brackets, and all of an address but its host.
import { tidySpaces } from "../text/text";

const PICTOGRAPH =
  "[\\u2194-\\u2199\\u21a9\\u21aa\\u231a-\\u23ff\\u25a0-\\u266c\\u2670-\\u27bf\\u2934\\u2935\\u2b00-\\u2bff]|" +
  "[\\ud83c-\\ud83e\\udb40][\\udc00-\\udfff]";
/** With the characters that join, colour or frame them. */
const EMOJI = new RegExp(`(?:${PICTOGRAPH})\\u200d?|[\\ufe0e\\ufe0f\\u20e3]`, "g");
/** The "[…]" that ends a summary, which some voices read out, and a footnote's empty brackets. */
const STRAY_BRACKETS = /\[(?:…|\.\.\.)?\]/g;

const DOMAIN_ENDINGS = "com|org|net|gov|edu|info|news|app|us|uk|ca|io|ly|co|me|tv|fm|be|gl|gle|to";
const ADDRESS = new RegExp(
  `^(?:(?:https?|webcal)://(?:[^/@]*@)?(?:www\\.)?([\\w.-]+)|www\\.([\\w.-]+)|([\\w.-]+\\.(?:${DOMAIN_ENDINGS}))/)`,
  "i",
);
const FILE_NAME = /^[\w.%+-]*\w\.(pdf|docx?|xlsx?|pptx?|csv|jpe?g|png|mp[34]|zip)$/i;
/** A word with a dot or "://" inside it, which is all that can be an address or a file's name. */
const DOTTED_WORD = /(^|[\s([“‘"<—])([^\s([“‘"<—.]+(?:\.|:\/\/)[^\s—]*[^\s—.,;:!?)\]”’">…])/g;

/** An address is said as its bare host, and a file's name as its kind. */
function sayDottedWord(word: string): string {
  const scheme = Math.max(word.search(/https?:\/\//), 0);
  const address = ADDRESS.exec(word.slice(scheme));
  if (!address) return FILE_NAME.exec(word)?.[1].toUpperCase() ?? word;
  const host = address[1] ?? address[2] ?? address[3];
  // This one stands for a picture in a quoted post.
  return word.slice(0, scheme) + (host === "pic.twitter.com" ? "" : host);
}

export function withoutUnspoken(written: string): string {
  const said = written
    .replace(EMOJI, " ")
    .replace(STRAY_BRACKETS, "")
    .replace(DOTTED_WORD, (_whole, before: string, word: string) => before + sayDottedWord(word));
  return said === written ? said : tidySpaces(said).replace(/ (?=[.,;:!?]+(?: |$))/g, "");
}
