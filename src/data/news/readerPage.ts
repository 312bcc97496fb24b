import { newsText } from "@/constants/strings/news";

import type { Newsroom } from "../city/city";
import { escapeAttribute, escapeHtml } from "../text/text";
import { developmentOrigin, imageDomains } from "./images";
import { showsPicture } from "./pictureIdentity";
import { type ReaderLook, readerStyles } from "./readerStyles";
import type { Article } from "./story";

/** The cleaner opens a body with these, which belong with the headline, above the lead picture. */
const OPENING_LINES = /^(?:<p class="(?:sponsored|subtitle)">.*?<\/p>)*/;

const LEAVES_APP_ICON =
  '<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 4H4v16h16v-8M14 4h6v6M20 4 9 15"/></svg>';

function contentPolicy({ story }: Article, newsroom: Newsroom): string {
  const hosts = imageDomains(newsroom, story.url).flatMap((domain) => [
    `https://${domain}:*`,
    `https://*.${domain}:*`,
  ]);
  const images = [...new Set(hosts), developmentOrigin(newsroom) ?? ""].join(" ");
  return `default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src ${images}; form-action 'none'; base-uri 'none'`;
}

function leadPicture({ story: { imageUrl }, body }: Article): string {
  if (!imageUrl || showsPicture(body.html, imageUrl)) return "";
  const { imageAlt = "", imageCaption } = body;
  const caption = imageCaption ? `<figcaption>${escapeHtml(imageCaption)}</figcaption>` : "";
  return `<figure><img class="hero" src="${escapeAttribute(imageUrl)}" alt="${escapeAttribute(imageAlt)}">${caption}</figure>`;
}

function fullStoryLink({ story, body }: Article, newsroom: Newsroom): string {
  if (!story.summaryOnly && body.html !== "") return "";
  const label = escapeHtml(newsText.readFullStory(newsroom.name));
  return `<a class="full-story" href="${escapeAttribute(story.url)}">${label}${LEAVES_APP_ICON}</a>`;
}

function storyText({ story, body }: Article): string {
  if (body.html === "") return `<p>${escapeHtml(story.excerpt)}</p>`;
  return (
    body.html
      // A wide table must be reachable from a keyboard to be scrolled with one.
      .replace(/<div class="scroll"/g, '$& tabindex="0"')
      // Every other link asks for a new window, which is how the app comes to handle it.
      .replace(/<a href="#[^"]*"/g, '$& target="_self"')
  );
}

/** The whole page that the reader's web view shows. It can load pictures and nothing else. */
export function readerPage(
  article: Article,
  byline: string,
  newsroom: Newsroom,
  look: ReaderLook,
): string {
  const title = escapeHtml(article.story.title);
  const text = storyText(article);
  const opening = OPENING_LINES.exec(text)?.[0] ?? "";
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${escapeAttribute(contentPolicy(article, newsroom))}">
<meta name="referrer" content="no-referrer">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><base target="_blank"><style>${readerStyles(look)}</style></head>
<body><article><h1>${title}</h1>${opening}<p class="byline">${escapeHtml(byline)}</p>
${leadPicture(article)}${text.slice(opening.length)}${fullStoryLink(article, newsroom)}</article></body></html>`;
}

const PLACE_ID = "reader-place";

/**
 * The page, made to open `offset` points down. With no scripts nothing can scroll it, so an empty
 * element is put there, and the page's address is given a fragment that names it.
 */
export function pageOpenedAt(page: string, offset: number): { html: string; fragment: string } {
  if (offset <= 0) return { html: page, fragment: "" };
  const place = `<div id="${PLACE_ID}" style="position: absolute; top: ${Math.round(offset)}px; height: 1px; scroll-margin: 0"></div>`;
  return { html: page.replace("<body>", `<body>${place}`), fragment: `#${PLACE_ID}` };
}
