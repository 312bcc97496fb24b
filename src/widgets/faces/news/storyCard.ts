// The small face of Latest and Trending: one headline, which always wins the room.
import type { Headline } from "../../data";
import type { Layout, Room } from "../design";
import {
  type Child,
  column,
  type FaceNode,
  heightOf,
  LINE_HEIGHT,
  row,
  SPACER,
  type StackNode,
  type TextNode,
} from "../face";
import { type Heading, headingFont, headingText } from "../list";
import {
  breaksWords,
  cutTo,
  DETAIL,
  headlineFont,
  oneLine,
  whole,
  widthOfText,
  wrapped,
} from "../typography";
import { photoOf } from "./photos";

const SMALLEST = 13;
const LARGEST = 32;
/** A cut headline with fewer lines than this says too little. */
const LEAST_LINES = 4;
const GAP = 4;
/** Shares of the box's height. */
const PHOTO = { least: 0.28, good: 0.36, most: 0.62 };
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
  room: Room,
  height: number,
  [largest, smallest]: [number, number],
): TextNode | undefined {
  for (let size = largest; size >= smallest; size--) {
    const node = wrapped(title, headlineFont(size), room);
    const isReadable = size <= SMALLEST || !breaksWords(node, room, room.width);
    if (heightOf(node) <= height && isReadable) return node;
  }
  return undefined;
}

/** "Sample Courier · 9:40 AM", on two lines if need be. */
function credit({ heading, detail }: StoryCard, room: Room): FaceNode[] {
  const name = cutTo(wrapped(heading.names[0], headingFont(heading.tone), room), 1);
  const beside = room.width - widthOfText(name, room) - 3;
  const after = oneLine([`· ${detail[0]}`], DETAIL, room, beside);
  if (after) return [row([name, after], { gap: 3, align: "center" })];
  const apart = oneLine([detail[0]], DETAIL, room, beside - 2);
  if (apart) return [row([name, SPACER, apart], { align: "center" })];
  return [name, whole(detail, DETAIL, room)];
}

function withPhoto(card: StoryCard, outer: Room): StackNode | undefined {
  const { box, height } = outer;
  const margin = Math.min(12, outer.margin);
  const room = { ...outer, width: box.width - 2 * margin };
  const foot = column([...credit(card, room), card.stale && whole(card.stale, DETAIL, room)]);
  const frame = 2 * GAP + GAP + heightOf(foot) + margin;
  const leaving = (share: number): number =>
    height - frame - Math.max(LEAST_PHOTO_HEIGHT, share * height);
  const largest = Math.min(box.width, height) > 175 ? 18 : height > 175 ? 16 : 15;
  const { title } = card.story;
  const fitting =
    largestHeadline(title, room, leaving(PHOTO.good), [largest, SMALLEST + 1]) ??
    largestHeadline(title, room, leaving(PHOTO.least), [SMALLEST, SMALLEST]);
  if (!fitting) return undefined;
  // A point is a small price for a line's worth of photo.
  const smaller = wrapped(
    title,
    headlineFont(Math.max(SMALLEST + 1, fitting.size - room.step - 1)),
    room,
  );
  const headline = smaller.lines < fitting.lines ? smaller : fitting;
  const free = height - frame - heightOf(headline);
  const photoHeight = Math.floor(Math.min(free, PHOTO.most * height));
  const photo = photoOf(card.story, "wide", room, [box.width, photoHeight], 0);
  const words = column([headline, SPACER, foot], {
    height: height - photoHeight,
    padding: [2 * GAP, margin, margin, margin],
  });
  return photo && column([photo, words], { label: card.label });
}

function wordsAlone(card: StoryCard, room: Room): StackNode | undefined {
  const { margin, step } = room;
  const { title } = card.story;
  const name = headingText(card.heading, room);
  const detail = whole(card.detail, DETAIL, room);
  const stale = card.stale && whole(card.stale, DETAIL, room);
  const frame = (top: Child, headline: Child, foot: Child[]): StackNode =>
    column([top && column([top], { padding: [0, 0, GAP, 0] }), headline, SPACER, ...foot], {
      padding: [margin - 1, margin, margin - 2, margin],
      label: card.label,
    });
  const heightLeft = (top: Child, foot: Child[]): number =>
    room.height - heightOf(frame(top, false, foot)) - (foot.some(Boolean) ? GAP : 0);

  // First the time goes, then the name; only then does large text give up some of its size.
  const attempts: [Child, Child[], number][] = [
    [name, [detail, stale], SMALLEST],
    [name, [stale], SMALLEST],
    [false, [stale], SMALLEST - step / 2],
  ];
  for (const [top, foot, smallest] of attempts) {
    const height = heightLeft(top, foot);
    const largest = Math.max(SMALLEST, Math.min(LARGEST, Math.round(height / 3)) - step);
    const headline = largestHeadline(title, room, height, [largest, smallest]);
    if (!headline) continue;
    // A headline of a few words cannot fill the box, so it stands in the middle.
    const isShort = headline.lines <= 2 || height - heightOf(headline) > room.height / 6;
    const root = frame(top, headline, foot);
    if (isShort) root.children.splice(top ? 1 : 0, 0, SPACER);
    return root;
  }

  const headline = wrapped(title, headlineFont(SMALLEST - step / 2), room);
  const lines = Math.floor(heightLeft(false, [stale]) / (headline.size * LINE_HEIGHT));
  if (lines < LEAST_LINES && !room.isLast) return undefined;
  return frame(false, cutTo(headline, lines), [stale]);
}

export const storyCardLayout =
  (card: StoryCard): Layout =>
  (room) => {
    const smallest = wrapped(card.story.title, headlineFont(SMALLEST), room);
    // A word that is broken across lines is harder to read than a smaller one.
    if (!room.isLast && breaksWords(smallest, room, room.width)) return undefined;
    return withPhoto(card, room) ?? wordsAlone(card, room);
  };
