// Page builders leave their [codes] unrendered in WordPress's replies. An editor's [brackets] stay.

/** Divi, WPBakery, Avada, Enfold, Flatsome, tagDiv and Shortcodes Ultimate. */
const BUILDER = /^(?:et_pb|vc|fusion|av|ux|tdc?|su)_/;
const INSIDE_A_SENTENCE = /dropcap|highlight|tooltip/;
const HOLDS_CODE = /^(?:vc_raw_(?:html|js)|fusion_code)$/;
/** A code, or a code sample, in which brackets are the text. */
const CODE = /\[(\/?)([a-z][\w-]*)(\s[^[\]]*)?\]|<(pre|code)\b[^]*?(?:<\/\4>|$)/g;
/** WordPress curls the quotes around a setting. */
const QUOTE = /&#82(?:20|21|43);|&quot;|[“”″]/g;

const setting = (settings: string, names: string): string | undefined =>
  new RegExp(`\\s(?:${names})="([^"]+)"`).exec(settings)?.[1];

/** The heading, picture or player that a code holds in its settings. */
function contentOf(name: string, curled: string): string {
  const settings = curled.replace(QUOTE, '"');
  const heading = BUILDER.test(name) && setting(settings, "title|heading|text");
  if (heading) return `<h3>${heading}</h3>`;
  const source = setting(settings, "src|link|mp3|mp4");
  if (source && /audio|video/.test(name)) return `<embed src="${source}">`;
  return source && name.endsWith("image") ? `<img src="${source}">` : "";
}

export function withoutShortcodes(html: string): string {
  if (!html.includes("[")) return html;
  const opened = new Set(["embed"]);
  return html.replace(CODE, (whole, slash: string, name?: string, settings = "") => {
    if (!name) return whole;
    if (HOLDS_CODE.test(name)) return `<${slash}template>`;
    const fromBuilder = BUILDER.test(name);
    if (/^\s+[\w-]+=\S/.test(settings)) opened.add(name);
    else if (!fromBuilder && !((slash || name === "embed") && opened.has(name))) return whole;
    const gap = fromBuilder && !INSIDE_A_SENTENCE.test(name) ? "<br><br>" : "";
    return gap + (settings && contentOf(name, settings));
  });
}
