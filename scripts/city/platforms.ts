// The publishing platforms of American local papers. docs/city.md lists them too.

export type Platform = {
  name: string;
  /** Found in the HTML of the platform's pages. */
  signature: RegExp;
  /** Where its feed is, from the site's home page. Absent when the platform has no fixed place. */
  feedPath?: string;
  /** Each page that lists stories has its own feed, and the home page usually has none. */
  isFeedPerPage?: boolean;
  /** What to know when no feed is found. */
  hint?: string;
};

/** WordPress comes last, since any site may show a picture from one. */
export const PLATFORMS: Platform[] = [
  {
    name: "BLOX",
    signature: /\btncms\b|\.townnews\.com|\bBLOX (?:CMS|Digital|Content)/i,
    feedPath: "search/?f=rss&t=article&l=100&s=start_time&sd=desc",
  },
  {
    name: "Arc XP",
    signature:
      /fusion-(?:app|metadata)|Fusion\.(?:arcSite|globalContent)|\/pf\/(?:dist|resources)\/|\.arcpublishing\.com|\/arc\/outboundfeeds\//,
    feedPath: "arc/outboundfeeds/rss/?outputType=xml",
  },
  {
    name: "Ghost",
    signature: /content=["']Ghost\b|data-ghost=|\/ghost\/(?:portal|api)/,
    feedPath: "rss/",
  },
  { name: "Substack", signature: /substackcdn\.com|content=["']Substack/, feedPath: "feed" },
  {
    name: "Squarespace",
    signature: /This is Squarespace|squarespace(?:-cdn)?\.com|SQUARESPACE_CONTEXT/,
    feedPath: "?format=rss",
    isFeedPerPage: true,
    hint: "Its feed belongs to the page that lists its stories: try that page's address.",
  },
  {
    name: "Wix",
    signature: /content=["']Wix\.com|\.(?:wixstatic|parastorage)\.com/,
    feedPath: "blog-feed.xml",
  },
  {
    name: "Gannett",
    signature: /gannett-cdn\.com|\/gcdn\//,
    hint: "Gannett is reported to have withdrawn its feeds.",
  },
  { name: "NPR's station platform", signature: /npr\.brightspotcdn\.com/, feedPath: "news.rss" },
  { name: "Village Media", signature: /\bvmcdn\.ca\b/, feedPath: "rss" },
  { name: "Creative Circle", signature: /creativecircle(?:cdn|media)\.com/ },
  {
    name: "Drupal",
    signature: /content=["']Drupal\b|Drupal\.settings|data-drupal-/,
    feedPath: "rss.xml",
  },
  { name: "WordPress", signature: /\/wp-content\/|content=["']WordPress/, feedPath: "?feed=rss2" },
];
