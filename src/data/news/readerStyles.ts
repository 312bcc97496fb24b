import { type Palette, palettes, RADIUS } from "@/constants/theme";

export type ReaderLook = {
  fontScale: number;
  /** The serif faces, as `data:` addresses. */
  fonts?: { regular: string; italic: string; bold: string };
};

const fontFaces = ({ regular, italic, bold }: NonNullable<ReaderLook["fonts"]>): string => `
@font-face { font-family: Story; src: url(${regular}) }
@font-face { font-family: Story; font-style: italic; src: url(${italic}) }
@font-face { font-family: Story; font-weight: 700; src: url(${bold}) }`;

/**
 * Without scripts, a picture that failed is told only by its size. With no type size for its alt
 * text it shrinks to the browser's broken icon, and whatever is that short is clipped away whole.
 */
const HIDE_BROKEN_PICTURE =
  "width: auto; height: auto; font-size: 0; line-height: 0; clip-path: inset(0 0 max(0px, (25px - 100%) * 99))";

const colorVariables = ({ card, ink, soft, line, news, trending }: Palette): string =>
  `:root { --card: ${card}; --ink: ${ink}; --soft: ${soft}; --line: ${line}; --news: ${news}; --trending: ${trending} }`;

/** Both themes are in the page, so that a change of theme does not load it again. */
export const readerStyles = ({ fontScale, fonts }: ReaderLook): string => `
${fonts ? fontFaces(fonts) : ""}
${colorVariables(palettes.light)}
@media (prefers-color-scheme: dark) { ${colorVariables(palettes.dark)} }
html { color-scheme: light dark; background: var(--card); color: var(--ink); font-size: ${18 * fontScale}px; -webkit-text-size-adjust: none }
body { font: 1rem/${28 / 18} Story, Georgia, serif; max-width: 640px; margin: 0 auto; padding: 0 20px 40px; overflow-wrap: break-word }
h1 { font-size: min(1.6rem, 13vw); line-height: 1.2; margin: 0 0 12px }
h2, h3, h4, h5, h6 { font-size: 1.15rem; line-height: 1.3; margin: 1.4em 0 .4em }
p, ul, ol, dl, figure, blockquote, pre, .scroll, div.caption { margin: 0 0 .9em }
ul, ol { padding-left: 1.6em }
a { color: var(--news) }
sup, sub { line-height: 0 }
[id] { scroll-margin-top: 2em }
:target { background: var(--line); border-radius: 4px }
img { display: block; max-width: 100%; margin: 16px auto; border-radius: ${RADIUS}px; ${HIDE_BROKEN_PICTURE} }
figure img { margin: 0 auto 8px }
.byline, .sponsored, .caption, figcaption, caption, table, .full-story { font: .8rem/1.4 system-ui, sans-serif }
.byline, .subtitle, .caption, figcaption, caption, cite { color: var(--soft) }
.byline { margin-bottom: 14px }
.lead-caption { display: inline-block; width: 100%; margin-bottom: .9em }
.sponsored { color: var(--trending); font-weight: 700; margin-bottom: 8px }
.subtitle { line-height: 1.35; margin-bottom: 12px }
.correction, .underwriter { margin-top: .9em; border-top: 1px solid var(--line); padding-top: .9em; font-style: italic }
blockquote { padding-left: 16px; border-left: 3px solid var(--news) }
.scroll, pre { overflow-x: auto }
pre, code { font-size: .8rem }
pre.verse { font: inherit; white-space: pre-wrap }
table { border-collapse: collapse; min-width: 100% }
td, th { padding: 8px 12px 8px 0; border-bottom: 1px solid var(--line); text-align: left; vertical-align: top }
hr { border: 0; border-top: 1px solid var(--line); margin: 1.5em 0 }
mark { color: inherit; background: var(--line) }
.full-story { display: flex; align-items: center; justify-content: space-between; gap: 12px; margin-top: 20px; padding: 14px 16px; border: 1px solid var(--line); border-radius: ${RADIUS}px; font-size: .9rem; font-weight: 600; text-decoration: none }
.full-story svg { flex: none; width: 22px; height: 22px; fill: none; stroke: currentColor; stroke-width: 2 }`;
