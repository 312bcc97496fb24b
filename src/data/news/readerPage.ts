import { type Palette, RADIUS } from "@/constants/theme";

import type { Newsroom } from "../city/city";
import { escapeAttribute, escapeHtml } from "../text/text";
import { developmentOrigin, imageDomains, showsPicture } from "./images";
import type { Article } from "./story";

export type ReaderLook = {
  colors: Palette;
  fontScale: number;
  /** The two weights of the serif face, as `data:` addresses or files of the app's own. */
  fonts?: { regular: string; bold: string };
};

function contentPolicy({ story }: Article, newsroom: Newsroom): string {
  const hosts = imageDomains(newsroom, story.url).flatMap((domain) => [
    `https://${domain}:*`,
    `https://*.${domain}:*`,
  ]);
  const images = [...new Set(hosts), developmentOrigin(newsroom) ?? ""].join(" ");
  return `default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src ${images}; form-action 'none'; base-uri 'none'`;
}

const styles = ({ colors, fontScale, fonts }: ReaderLook): string => `
${fonts ? `@font-face { font-family: Story; src: url(${fonts.regular}) }` : ""}
${fonts ? `@font-face { font-family: Story; font-weight: 700; src: url(${fonts.bold}) }` : ""}
html { background: ${colors.card}; color: ${colors.ink}; font-size: ${18 * fontScale}px; -webkit-text-size-adjust: none }
body { font: 1rem/${28 / 18} Story, Georgia, serif; max-width: 640px; margin: 0 auto; padding: 4px 20px 40px; overflow-wrap: break-word }
h1 { font-size: min(1.6rem, 13vw); line-height: 1.2; margin: 0 0 12px }
h2, h3, h4, h5, h6 { font-size: 1.15rem; line-height: 1.3; margin: 1.4em 0 .4em }
p, ul, ol, dl, figure, blockquote, pre, .scroll { margin: 0 0 .9em }
a { color: ${colors.news} }
img { display: block; max-width: 100%; height: auto; margin: 0 auto .9em; border-radius: ${RADIUS}px }
img.hero { width: 100% }
figure img { margin-bottom: 8px }
.byline, .caption, figcaption, caption, table, img { font: .8rem/1.4 system-ui, sans-serif }
.byline, .caption, figcaption, caption, cite, img { color: ${colors.soft} }
.byline { margin-bottom: 18px }
blockquote { padding-left: 16px; border-left: 3px solid ${colors.news} }
.scroll, pre { overflow-x: auto }
pre, code { font-size: .8rem }
table { border-collapse: collapse; min-width: 100% }
td, th { padding: 8px 12px 8px 0; border-bottom: 1px solid ${colors.line}; text-align: left; vertical-align: top }
hr { border: 0; border-top: 1px solid ${colors.line}; margin: 1.5em 0 }
mark { color: inherit; background: ${colors.line} }`;

/** The whole page that the reader's web view shows. It can load pictures and nothing else. */
export function readerPage(
  article: Article,
  byline: string,
  newsroom: Newsroom,
  look: ReaderLook,
): string {
  const { story, body } = article;
  const hero =
    story.imageUrl && !showsPicture(body.html, story.imageUrl)
      ? `<img class="hero" src="${escapeAttribute(story.imageUrl)}" alt="">`
      : "";
  // A wide table must be reachable from a keyboard to be scrolled with one.
  const html = body.html.replace(/<div class="scroll">/g, '<div class="scroll" tabindex="0">');
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${escapeAttribute(contentPolicy(article, newsroom))}">
<meta name="referrer" content="no-referrer">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(story.title)}</title><base target="_blank"><style>${styles(look)}</style></head>
<body><article><h1>${escapeHtml(story.title)}</h1><p class="byline">${escapeHtml(byline)}</p>${hero}${html}</article></body></html>`;
}
