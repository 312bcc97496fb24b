// Shows the lead picture once, with its caption, and each of a gallery's pictures once.
import { escapeAttribute, escapeHtml, joinParts } from "../../text/text";
import { pictureKey } from "../pictureIdentity";
import type { Draft, Picture } from "./draft";
import type { Line } from "./line";

/** The lead picture that the newsroom gave beside the body. */
export type FeaturedPicture = Pick<Picture, "source" | "alt" | "caption"> & { thumbnail?: string };

export const pictureHtml = (source: string, alt: string): string =>
  `<img src="${escapeAttribute(source)}" alt="${escapeAttribute(alt)}">`;

function attachCaptions({ pictures, lines }: Draft): void {
  const captions = lines.filter((line) => line.captionOf !== null);
  if (captions.length === 0) return;
  const byPart = new Map(pictures.map((picture) => [picture.part, picture]));
  for (const line of captions) {
    const picture = byPart.get(line.captionOf ?? -1);
    if (!picture) continue;
    picture.captionLines.push(line);
    picture.caption = joinParts([picture.caption, line.aside], " ");
  }
}

/** Prefers the copy with a caption, then the wider one. No stated width counts as widest. */
function betterCopy(first: Picture, second: Picture): Picture {
  if (!first.caption !== !second.caption) return first.caption ? first : second;
  const widthOf = ({ attributes }: Picture): number => Number(attributes.width) || Infinity;
  return widthOf(second) > widthOf(first) ? second : first;
}

/** Gives a picture the alt text and the words of a caption that it does not have yet. */
function addAltAndCaption(draft: Draft, picture: Picture, alt: string, caption: string): void {
  picture.alt ||= alt;
  const own = picture.caption;
  const added = own.includes(caption) ? "" : caption.replace(own, "").trim();
  picture.caption = joinParts([own, added], " ");
  const lastLine: Line | undefined = picture.captionLines[picture.captionLines.length - 1];
  let html = pictureHtml(picture.source, picture.alt);
  if (lastLine && added) {
    lastLine.aside += ` ${added}`;
    draft.parts[draft.textParts(lastLine).pop() ?? picture.part] += ` ${escapeHtml(added)}`;
  } else if (!lastLine && picture.caption) {
    html += `<span class="caption lead-caption">${escapeHtml(picture.caption)}</span>`;
  }
  draft.parts[picture.part] = html;
}

function keepBestCopy(draft: Draft, copies: Picture[]): Picture {
  if (copies.length === 1) return copies[0];
  const best = copies.reduce(betterCopy);
  const otherCaptions = new Set<string>();
  for (const copy of copies) {
    if (copy === best) continue;
    best.alt ||= copy.alt;
    if (copy.caption && !best.caption.includes(copy.caption)) otherCaptions.add(copy.caption);
    draft.parts[copy.part] = "";
    for (const line of copy.captionLines) draft.eraseText(line);
  }
  addAltAndCaption(draft, best, best.alt, [...otherCaptions].join(" "));
  return best;
}

/**
 * Removes repeated pictures from a finished draft, and gives its copy of the lead picture, if any.
 * With no `featured` picture from the newsroom, the first in the body leads.
 */
export function showPicturesOnce(draft: Draft, featured?: FeaturedPicture): Picture | undefined {
  const { pictures, lines } = draft;
  if (pictures.length === 0) return undefined;
  attachCaptions(draft);
  if (!featured && pictures.length === 1) return pictures[0];

  const leadKey = pictureKey((featured ?? pictures[0]).source);
  const groups = new Map<string, Picture[]>();
  for (const picture of pictures) {
    const key = pictureKey(picture.source);
    // Away from a gallery a picture may be meant twice, as a candidate's is beside each answer.
    const group = key === leadKey ? key : `${picture.spokenLinesBefore} ${key}`;
    const copies = groups.get(group);
    if (copies) copies.push(picture);
    else groups.set(group, [picture]);
  }

  let lead: Picture | undefined;
  groups.forEach((copies, group) => {
    const best = keepBestCopy(draft, copies);
    if (group === leadKey) lead = best;
  });
  if (lead && featured) {
    const { caption } = featured;
    // An editor may have typed it under the picture as an ordinary paragraph.
    const isShown =
      caption !== "" && lines.some(({ text, aside }) => `${text} ${aside}`.trim() === caption);
    addAltAndCaption(draft, lead, featured.alt, isShown ? "" : caption);
  }
  return lead;
}
