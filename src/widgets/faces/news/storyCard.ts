// The small face of Latest and Trending: one headline, under its photo if it is short enough, and
// otherwise over it.
import type { Headline } from "../../data";
import { PHOTO_SHADES } from "../colors";
import type { Layout, LayoutArea } from "../design";
import {
  type Child,
  column,
  type FaceNode,
  heightOf,
  type ImageNode,
  LINE_HEIGHT,
  nodesOf,
  row,
  SPACER,
  type StackNode,
  type TextNode,
} from "../face";
import { type Heading, headingFont, headingText } from "../list";
import {
  breaksWords,
  DETAIL_FONT,
  headlineFont,
  limitLines,
  oneLineText,
  uncutText,
  widthOfText,
  wrappedText,
} from "../typography";
import { photoOf } from "./photos";

const SMALLEST_SIZE = 13;
const LARGEST_SIZE = 32;
/** A cut headline with fewer lines than this says too little. */
const LEAST_LINES = 4;
const GAP = 4;
/** A photo's share of the box's height. */
const PHOTO_SHARE = { least: 0.28, good: 0.36, most: 0.62 };
const LEAST_PHOTO_HEIGHT = 44;

export type StoryCard = {
  story: Headline;
  heading: Heading;
  /** Its time or its rank, in several wordings. */
  detail: string[];
  /** Never dropped. */
  stale?: string[];
  label: string;
};

/** The largest whole headline that is at most `height` tall. The sizes are before the text size. */
function largestHeadline(
  title: string,
  area: LayoutArea,
  height: number,
  largest: number,
  smallest = SMALLEST_SIZE + 1,
): TextNode | undefined {
  for (let size = largest; size >= smallest; size--) {
    const node = wrappedText(title, headlineFont(size), area);
    if (heightOf(node) > height) continue;
    if (size <= SMALLEST_SIZE || !breaksWords(node, area, area.width)) return node;
  }
  return undefined;
}

const nameText = ({ heading }: StoryCard, area: LayoutArea): TextNode =>
  limitLines(wrappedText(heading.names[0], headingFont(heading.tone), area), 2);

const staleText = ({ stale }: StoryCard, area: LayoutArea): TextNode[] =>
  stale ? [uncutText(stale, DETAIL_FONT, area)] : [];

/** "Sample Courier · 9:40 AM", with one of `wordings` if that keeps it to a line, or else on two. */
function nameAndDetail(card: StoryCard, area: LayoutArea, wordings: string[]): FaceNode[] {
  const name = nameText(card, area);
  const beside = area.width - widthOfText(name, area) - 3;
  const dotted = wordings.map((wording) => `· ${wording}`);
  const after = oneLineText(dotted, DETAIL_FONT, area, beside);
  if (after) return [row([name, after], { gap: 3, align: "center" })];
  const apart = oneLineText(wordings, DETAIL_FONT, area, beside - 2);
  if (apart) return [row([name, SPACER, apart], { align: "center" })];
  return [name, uncutText(card.detail, DETAIL_FONT, area)];
}

/** A face with a photo has narrower margins. */
function withPhotoMargins(area: LayoutArea): LayoutArea {
  const margin = Math.min(12, area.margin);
  return { ...area, margin, width: area.box.width - 2 * margin };
}

const largestWithPhoto = ({ box }: LayoutArea): number =>
  box.height <= 175 ? 15 : box.width <= 175 ? 16 : 18;

function underPhoto(card: StoryCard, photo: ImageNode, area: LayoutArea): StackNode | undefined {
  const { height, margin } = area;
  const credit = nameAndDetail(card, area, card.detail.slice(0, 1));
  const foot = column([...credit, ...staleText(card, area)], {
    padding: [GAP, margin, margin, margin],
  });
  const taken = 2 * GAP + heightOf(foot);
  const leaving = (share: number): number =>
    height - taken - Math.max(LEAST_PHOTO_HEIGHT, share * height);
  const { title } = card.story;
  const fitting =
    largestHeadline(title, area, leaving(PHOTO_SHARE.good), largestWithPhoto(area)) ??
    largestHeadline(title, area, leaving(PHOTO_SHARE.least), SMALLEST_SIZE, SMALLEST_SIZE);
  if (!fitting) return undefined;
  // If a point smaller saves a line, the photo gets that line's height.
  const smaller = wrappedText(
    title,
    headlineFont(Math.max(SMALLEST_SIZE + 1, fitting.size - area.extraPoints - 1)),
    area,
  );
  const headline = smaller.lines < fitting.lines ? smaller : fitting;
  const free = height - taken - heightOf(headline);
  return column([
    { ...photo, height: Math.floor(Math.min(free, PHOTO_SHARE.most * height)) },
    column([headline], { padding: [2 * GAP, margin, 0, margin] }),
    SPACER,
    foot,
  ]);
}

/** Builds a face around a headline. Given none, its height is what the rest of the face takes. */
type Frame = (headline?: TextNode) => StackNode;

/**
 * The first of `frames` that holds the whole headline. In the last, large text shrinks by up to
 * half its extra points before the headline is cut. `enlarge` offers a size above the smallest.
 */
function fitHeadline(
  title: string,
  area: LayoutArea,
  frames: Frame[],
  enlarge: (height: number) => TextNode | undefined,
): StackNode | undefined {
  const barest = frames[frames.length - 1];
  const reduced = SMALLEST_SIZE - area.extraPoints / 2;
  for (const frame of frames) {
    const height = area.height - heightOf(frame());
    const smallest = frame === barest ? reduced : SMALLEST_SIZE;
    const headline =
      enlarge(height) ?? largestHeadline(title, area, height, SMALLEST_SIZE, smallest);
    if (headline) return frame(headline);
  }
  const headline = wrappedText(title, headlineFont(reduced), area);
  const lines = Math.floor((area.height - heightOf(barest())) / (headline.size * LINE_HEIGHT));
  return lines < LEAST_LINES && !area.isSmallestText
    ? undefined
    : barest(limitLines(headline, lines));
}

/** The shade belongs to the words' own stack, so it is behind every line however they wrap. */
function overPhoto(card: StoryCard, photo: ImageNode, area: LayoutArea): StackNode | undefined {
  const { margin } = area;
  const { title } = card.story;
  const stale = staleText(card, area);
  const frame =
    (foot: FaceNode[]): Frame =>
    (headline) =>
      column(
        [
          column([SPACER], { grow: true, shade: PHOTO_SHADES.above, padding: [margin, 0, 0, 0] }),
          column([headline, foot.length > 0 && column(foot, { padding: [GAP - 1, 0, 0, 0] })], {
            shade: PHOTO_SHADES.behind,
            padding: [0, margin, margin - 1, margin],
          }),
        ],
        { photoBehind: photo },
      );
  const footers = [
    [...nameAndDetail(card, area, card.detail), ...stale],
    [nameText(card, area), ...stale],
    stale,
  ];
  const root = fitHeadline(title, area, footers.map(frame), (height) =>
    largestHeadline(
      title,
      area,
      height - PHOTO_SHARE.least * area.height + margin,
      largestWithPhoto(area),
    ),
  );
  for (const node of root ? nodesOf(root) : []) if (node.is === "text") node.tone = "onPhoto";
  return root;
}

function withoutPhoto(card: StoryCard, area: LayoutArea): StackNode | undefined {
  const { margin, extraPoints } = area;
  const { title } = card.story;
  const name = column([headingText(card.heading, area)], { padding: [0, 0, GAP, 0] });
  const stale = staleText(card, area);
  const frame =
    (top: Child, foot: FaceNode[]): Frame =>
    (headline) => {
      const bottom = foot.length > 0 && column(foot, { padding: [GAP, 0, 0, 0] });
      const root = column([top, headline, SPACER, bottom], {
        padding: [margin - 1, margin, margin - 2, margin],
      });
      // A headline of a few words cannot fill the box, so it stands in the middle.
      if (headline && (headline.lines <= 2 || heightOf(root) < (area.height * 5) / 6))
        root.children.splice(top ? 1 : 0, 0, SPACER);
      return root;
    };
  const detail = uncutText(card.detail, DETAIL_FONT, area);
  const frames = [frame(name, [detail, ...stale]), frame(name, stale), frame(false, stale)];
  return fitHeadline(title, area, frames, (height) => {
    const largest = Math.min(LARGEST_SIZE, Math.round(height / 3)) - extraPoints;
    return largestHeadline(title, area, height, largest);
  });
}

export const storyCardLayout =
  (card: StoryCard): Layout =>
  (area) => {
    const smallest = wrappedText(card.story.title, headlineFont(SMALLEST_SIZE), area);
    // A word that is broken across lines is harder to read than a smaller one.
    if (!area.isSmallestText && breaksWords(smallest, area, area.width)) return undefined;
    const picture = photoOf(card.story, "wide", area, area.box, 0);
    const photo = picture && ({ ...picture, isFullWidth: true } as const);
    const root = photo
      ? (underPhoto(card, photo, withPhotoMargins(area)) ??
        overPhoto(card, photo, withPhotoMargins(area)))
      : withoutPhoto(card, area);
    return root && { ...root, label: card.label };
  };
