// Page builders leave their [codes] unrendered in WordPress's replies. An editor's [brackets] stay.

/** Divi, WPBakery, Avada, Enfold, Flatsome, tagDiv and Shortcodes Ultimate. */
const BUILDER = /^(?:et_pb|vc|fusion|av|ux|tdc?|su)_/;
const INSIDE_A_SENTENCE = /dropcap|highlight|tooltip/;
const HOLDS_CODE = /^(?:vc_raw_(?:html|js)|fusion_code)$/;
/** A code, or either end of a code sample, in which brackets are the text. */
const CODE = /\[(\/?)([a-z][\w-]*)(\s[^[\]]*)?\]|<\/?(?:pre|code)\b/g;
/** WordPress curls the quotes around a setting, so one ends only where the next begins. */
const QUOTE = `(?:&#82(?:1[67]|2[01]|4[23]);|&quot;|["'“”‘’″′])`;
const setting = (names: string): RegExp =>
  new RegExp(`\\s(?:${names})=${QUOTE}(.{0,500}?)${QUOTE}(?=\\s[\\w-]+=|\\s?/?$)`);
const HEADING = setting("title|heading|text");
const SOURCE = setting("src|link|mp3|mp4");

const QUOTED_SETTING = new RegExp(`=${QUOTE}`);
const WORDPRESS_CODE = /^(?:audio|caption|embed|gallery|playlist|video)$|_/;

/** The heading, picture or player that a code holds in its settings. */
function contentOf(name: string, settings: string): string {
  if (/audio|video|image$/.test(name)) {
    const source = SOURCE.exec(settings)?.[1];
    const tag = name.endsWith("image") ? "img" : "embed";
    return source ? `<${tag} src="${source.replace(/"/g, "%22")}">` : "";
  }
  const heading =
    BUILDER.test(name) && !INSIDE_A_SENTENCE.test(name) && HEADING.exec(settings)?.[1];
  return heading ? `<h3>${heading}</h3>` : "";
}

/** Most brackets hold a time or a capital, and on Hermes `indexOf` is far cheaper than a pattern. */
function mayHoldCode(html: string): boolean {
  for (let at = html.indexOf("["); at >= 0; at = html.indexOf("[", at + 1)) {
    if (/^[a-z/]/.test(html.charAt(at + 1))) return true;
  }
  return false;
}

/** Whether the text from `start` to `end` is a paragraph by itself. */
const standsAlone = (html: string, start: number, end: number): boolean =>
  (start === 0 || html.endsWith("<p>", start)) &&
  (end === html.length || html.startsWith("</p>", end));

export function withoutShortcodes(html: string): string {
  if (!mayHoldCode(html)) return html;
  const opened = new Set(["embed"]);
  const closers = new Set(html.match(/\[\/[\w-]+\]/g));
  let inSample = false;
  return html.replace(CODE, (whole, slash: string, name: string | undefined, settings = "", at) => {
    if (!name) inSample = whole[1] !== "/";
    if (!name || inSample) return whole;
    if (HOLDS_CODE.test(name)) return `<${slash}template>`;
    const fromBuilder = BUILDER.test(name);
    // An editor's "[at p=0.05]" has a setting too, so a code needs one more sign.
    const isOpener =
      /^\s+[\w-]+=\S/.test(settings) &&
      (WORDPRESS_CODE.test(name) ||
        QUOTED_SETTING.test(settings) ||
        closers.has(`[/${name}]`) ||
        standsAlone(html, at, at + whole.length));
    if (isOpener) opened.add(name);
    else if (!fromBuilder && !((slash || name === "embed") && opened.has(name))) return whole;
    const gap = fromBuilder && !INSIDE_A_SENTENCE.test(name) ? "<br><br>" : "";
    return gap + (settings && contentOf(name, settings));
  });
}
