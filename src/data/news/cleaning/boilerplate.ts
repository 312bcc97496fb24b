// Recognises what a site adds to a story, by its wording and shape. Each rule needs several signs
// at once, since losing the newsroom's words is worse than keeping a stray line.
import { addressKey, domainOf } from "../../network/address";
import { sentencesOf } from "../../text/sentences";
import { hasWords, tidySpaces } from "../../text/text";
import { endsInStop, type Line, type Link } from "./line";
import { NESTED } from "./style";

export type StoryDetails = { url: string; title: string; newsroomName: string };

/** Nothing that a site adds is longer, which also bounds the time that the patterns take. */
const LONGEST_BOILERPLATE = 600;

export const leadsToStory = (href: string, story: StoryDetails): boolean =>
  addressKey(href) === addressKey(story.url);

const leadsToOtherStory = ({ href }: Link, story: StoryDetails): boolean =>
  `.${domainOf(href)}`.endsWith(`.${domainOf(story.url)}`) &&
  !/\.(?:pdf|docx?|xlsx?|csv)(?:\?|$)/i.test(addressKey(href));

const READ_MORE =
  /^\W*(?:(?:continue|keep) reading|read (?:more|on|the (?:full|rest|whole))|more\W*$)/i;

export const endsInEllipsis = (text: string): boolean =>
  /(?:…|\.\.\.)[\])]?$/.test(text.trimEnd().slice(-4));

/** The link that ends a line with "Continue reading", when it leads only to the story itself. */
export function readMoreLink({ text, links }: Line, story: StoryDetails): Link | undefined {
  const link = links[links.length - 1];
  const end = link.offset + link.text.length;
  if (text.length > end && (text.length - end > 5 || hasWords(text.slice(end)))) return undefined;
  const before = text.slice(0, link.offset).trim();
  // Inside a sentence, the link's words are part of the story.
  if (before !== "" && !endsInStop(before)) return undefined;
  const label = link.text.trim().slice(0, 200);
  const looksLikeReadMore =
    endsInEllipsis(before) ||
    link.role === "readMore" ||
    READ_MORE.test(label) ||
    /(?:[→»›…]|\.\.\.)$/.test(label);
  return looksLikeReadMore && leadsToStory(link.href, story) ? link : undefined;
}

const FOOTER_WORDS = /^The (?:post|article) .+ (?:appeared first|first appeared) on /;

/** "The post … appeared first on …" */
export function isFeedFooter({ text, links }: Line, story: StoryDetails): boolean {
  if (text.length > LONGEST_BOILERPLATE) return false;
  if (text.startsWith("The ") && FOOTER_WORDS.test(text)) {
    const named = story.title !== "" && text.includes(story.title);
    return named || links.some((link) => leadsToStory(link.href, story) || isHomePage(link));
  }
  // It has this shape in every language: the story's title and link, then the home page's.
  if (links.length !== 2) return false;
  const title = links[0];
  const home = links[1];
  const isShort = text.length < title.text.length + home.text.length + 50;
  return isShort && tidySpaces(title.text) === story.title && isHomePage(home);
}

const isHomePage = ({ href }: Link): boolean => !/[/?]/.test(addressKey(href));

/** The most characters outside the links of a cross-reference: its label and commas. */
const LONGEST_LABEL = 100;
const CROSS_REFERENCE_LABEL =
  /^\W*(?:related(?: (?:story|stories|posts?|articles?|coverage))?|read (?:also|next)|also read|categor(?:y|ies)|tags?|tagged|filed under|posted in)\s*:\W*$/i;

/** "Related:" or "Categories:", then only links to the newsroom's other pages. */
const isCrossReference = ({ ownText, links }: Line, story: StoryDetails): boolean =>
  ownText.length < LONGEST_LABEL &&
  ownText.includes(":") &&
  CROSS_REFERENCE_LABEL.test(ownText) &&
  links.every((link) => leadsToOtherStory(link, story));

const SHARING_PAGE =
  /^https?:\/\/(?:www\.)?(?:facebook\.com\/(?:sharer|share\.php|dialog\/)|(?:twitter|x)\.com\/(?:intent|share\b)|bsky\.app\/intent|pinterest\.com\/pin\/create|linkedin\.com\/(?:shareArticle|sharing)|reddit\.com\/submit|addtoany\.com\/)/;

export const isShareLink = ({ href }: Link): boolean => SHARING_PAGE.test(href);

const LONGEST_TOOLBAR = 100;
const LONGEST_TOOL = 25;
const COMMENTS = /^\W*(?:\d+ |leave a |no )?comments?\W*$/i;

const isPermalink = ({ text }: Link): boolean => /^\W*permalink\W*$/i.test(text);

/** "Permalink | Comments", or a share bar with no class to name it. */
function isToolbar(line: Line, story: StoryDetails): boolean {
  const { text, links } = line;
  if (text.length > LONGEST_TOOLBAR) return false;
  const isTool = (link: Link): boolean =>
    isPermalink(link) ||
    isShareLink(link) ||
    (COMMENTS.test(link.text) && (leadsToStory(link.href, story) || links.some(isPermalink)));
  return links[0].text.length < LONGEST_TOOL && !hasOwnProse(line) && links.every(isTool);
}

const JOURNALISM = "(?:journalism|newsroom|reporting|news)(?! (?:program|class|club|students?))";
const OURS = "(?:our|local|independent|nonprofit|community)";
const APPEAL = new RegExp(
  `\\b(?:support(?:ing|s)?|fund|sustain|keep|(?:donat|contribut|gift)\\w* to) (?:${OURS},? )+${JOURNALISM}\\b|` +
    `\\b${OURS} ${JOURNALISM} (?:depends|relies|needs|is (?:funded|supported|made possible))`,
  "i",
);
const RELIES_ON_READERS =
  /\b(?:(?:rel(?:y|ies)|depends?|count) on|(?:funded|supported|powered|possible) by|support (?:of|from)|thanks to) (?:\w+ )?(?:readers|listeners) like you\b/i;
/** A letter to the editor can also say "support our…". Naming one of these causes keeps it. */
const OTHER_CAUSE =
  /\b(?:school|library|church|shelter|pantry|hospital|museum|scholarship|PT[AO])\b/i;
const TO_THE_READER = /\b(?:please|consider|you|your|today|now)\b|^(?:support|donate|help|keep)\b/i;
const REPORTED = /["“]|\b(?:said|says|told|wrote|asked|urged|according)\b/;
/** Every sentence of an appeal must match this, so that a paragraph with any news in it is kept. */
const ABOUT_THE_APPEAL =
  /\b(?:we|our|us|your?|please|support|donat\w+|give|gifts?|member|journalism|news)\b/i;
/** Every link is searched for these, and on Hermes a pattern takes five times as long. */
const GIVING_WORDS = ["donat", "support", "member", "give", "contribut"];

function isGivingPage({ href }: Link): boolean {
  for (let index = 0; index < GIVING_WORDS.length; index++) {
    if (href.includes(GIVING_WORDS[index])) return true;
  }
  return false;
}

const shortName = ({ newsroomName }: StoryDetails): string => newsroomName.replace(/^The /, "");

/** The newsroom asking its readers for money, and not a story that reports such a request. */
function asksForSupport(text: string, story: StoryDetails): boolean {
  const named = text.indexOf(shortName(story));
  const byName =
    named > 0 &&
    /\b(?:support|donat\w+ to)(?: the)? $/i.test(text.slice(0, named)) &&
    // "The Courier Hill School" only starts with the newsroom's name.
    !/^ [A-Z]/.test(text.slice(named + shortName(story).length));
  const asks =
    byName || APPEAL.test(text) || (RELIES_ON_READERS.test(text) && !OTHER_CAUSE.test(text));
  return asks && TO_THE_READER.test(text) && !REPORTED.test(text);
}

function isAppeal({ text, links, style }: Line, story: StoryDetails): boolean {
  if (style & NESTED || text.length > LONGEST_BOILERPLATE) return false;
  const giving = links.find(isGivingPage);
  if (!giving || !asksForSupport(text, story)) return false;
  const isOwn =
    domainOf(giving.href) === domainOf(story.url) ||
    (/\b(?:our|we|us)\b/i.test(text) && !OTHER_CAUSE.test(text)) ||
    text.includes(shortName(story));
  return isOwn && sentencesOf(text).every((sentence) => ABOUT_THE_APPEAL.test(sentence));
}

const LONE_LABEL =
  /^\W*(?:advertisement|story continues below(?: advertisement)?|(?:share|like) this:)\W*$/i;

/** A line between the story's own: a toolbar, a cross-reference, an appeal or an ad's label. */
export const isBoilerplateLine = (line: Line, story: StoryDetails): boolean =>
  line.links.length > 0
    ? isToolbar(line, story) || isCrossReference(line, story) || isAppeal(line, story)
    : line.text.length < 40 && !(line.style & NESTED) && LONE_LABEL.test(line.text);

const STORIES_TITLE =
  /^(?:related(?: (?:posts|stories|articles|coverage))?|more (?:stories|news)|you (?:may|might) also like)\W*$/i;

/** A title such as "Related stories", then nothing but links to the newsroom's other stories. */
export function isStoryList(lines: Line[], titleIndex: number, story: StoryDetails): boolean {
  const { text, hasMedia } = lines[titleIndex];
  if (hasMedia || text.length > 40 || !STORIES_TITLE.test(text)) return false;
  return lines
    .slice(titleIndex + 1)
    .every(
      ({ ownText, links }) =>
        !hasWords(ownText) && links.every((link) => leadsToOtherStory(link, story)),
    );
}

const LABEL_START =
  "related|more|recommended|you (?:may|might)|read|see|share|like|follow|advertisement|donate|" +
  "support|become|subscribe|sign up";
const LABEL_REST =
  "this|story|stories|posts?|articles?|news|coverage|content|links|also|like|more|next|us|now|" +
  "today|for you|a member";
/** Drupal prints the labels of its editing form. */
const FORM_LABEL = "upload(?: \\w+){0,2}|(?:\\w+ )?(?:body|(?:image|photo|file|attachment)s?):";
const BOX_LABEL = new RegExp(
  `^\\W*(?:(?:${LABEL_START})(?: (?:${LABEL_REST}))*|${FORM_LABEL})\\W*$`,
  "i",
);

/** Whether a line says anything beyond its links and the label of a box, such as "Share this". */
export function hasOwnProse({ ownText }: Line): boolean {
  const text = ownText.trim();
  return hasWords(text) && !(text.length < 50 && BOX_LABEL.test(text));
}

const SIGN_UP =
  /\b(?:sign up for|subscribe to|get|join) our (?:\w+ ){0,2}(?:newsletter|mailing list)\b/i;

/** A short box in which the newsroom asks for money or an e-mail address. */
export function isAppealBox(lines: Line[], story: StoryDetails): boolean {
  if (lines.length > 6) return false;
  const text = lines.map((line) => line.text).join(" ");
  return text.length <= LONGEST_BOILERPLATE && (asksForSupport(text, story) || SIGN_UP.test(text));
}
