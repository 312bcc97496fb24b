// What the elements around a piece of text say about it, as flags that an element hands down.

export type Style = number;

export const PLAIN = 0;
/** Shown and searched, but not spoken. */
export const UNSPOKEN = 1;
export const CAPTION = 2;
export const HEADING = 4;
/** In a quotation, a list or a table, where a site adds nothing of its own. */
export const NESTED = 8;
export const PREFORMATTED = 16;
export const BOLD = 32;
/** In a link or a date, which is all that a box of other stories holds. */
export const LINK_OR_DATE = 64;
