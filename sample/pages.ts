// The web pages that the app links out to.
import { escapeHtml } from "@/src/data/text/text";

import type { Post } from "./posts";
import { reply, type Reply } from "./reply";

const page = (title: string, body: string, status = 200): Reply =>
  reply(
    "text/html",
    `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark"><title>${title}</title>
<style>body{font:17px/1.5 system-ui,sans-serif;max-width:38em;margin:auto;padding:20px}
dt{font-weight:600}dd{margin:0 0 1em;white-space:pre-wrap;overflow-wrap:anywhere}</style>
<main><h1>${title}</h1>${body}</main></html>`,
    status,
  );

export const storyPage = ({ title, html }: Post): Reply => page(title, html);

export const eventPage = (): Reply =>
  page("Sample City calendar", "<p>This event is fictional. A real city's page opens here.</p>");

export const notFoundPage = (): Reply => page("Page not found", "", 404);

export function requestPage(query: URLSearchParams): Reply {
  const fields = ["Category", "Description", "Location"].map(
    (label) =>
      `<dt>${label}</dt><dd>${escapeHtml(query.get(label.toLowerCase()) || "Not given")}</dd>`,
  );
  return page(
    "Sample City 311",
    `<p>Sample City is fictional, so this request goes nowhere. A real city's form opens here.</p><dl>${fields.join("")}</dl>`,
  );
}
