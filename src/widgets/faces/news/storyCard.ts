// The small face of Latest and Trending: one headline, under its photo if it is short enough, and
// otherwise over it.
import type { Headline } from "../../data";
import { PHOTO_SHADES } from "../colors";
import type { Layout, Room } from "../design";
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
/** A photo's share of the box's height. */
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
  largest: number,
  smallest = SMALLEST + 1,
): TextNode | undefined {
  for (let size = largest; size >= smallest; size--) {
    const node = wrapped(title, headlineFont(size), room);
    if (heightOf(node) > height) continue;
    if (size <= SMALLEST || !breaksWords(node, room, room.width)) return node;
  }
  return undefined;
}

const nameText = ({ heading }: StoryCard, room: Room): TextNode =>
  cutTo(wrapped(heading.names[0], headingFont(heading.tone), room), 1);

const staleText = ({ stale }: StoryCard, room: Room): TextNode[] =>
  stale ? [whole(stale, DETAIL, room)] : [];

/** "Sample Courier · 9:40 AM", with one of `wordings` if that keeps it to a line, or else on two. */
function credit(card: StoryCard, room: Room, wordings: string[]): FaceNode[] {
  const name = nameText(card, room);
  const beside = room.width - widthOfText(name, room) - 3;
  const dotted = wordings.map((wording) => `· ${wording}`);
  const after = oneLine(dotted, DETAIL, room, beside);
  if (after) return [row([name, after], { gap: 3, align: "center" })];
  const apart = oneLine(wordings, DETAIL, room, beside - 2);
  if (apart) return [row([name, SPACER, apart], { align: "center" })];
  return [name, whole(card.detail, DETAIL, room)];
}

/** A face with a photo has narrower margins. */
function photoRoom(room: Room): Room {
  const margin = Math.min(12, room.margin);
  return { ...room, margin, width: room.box.width - 2 * margin };
}

const largestWithPhoto = ({ box }: Room): number =>
  box.height <= 175 ? 15 : box.width <= 175 ? 16 : 18;

function underPhoto(card: StoryCard, photo: ImageNode, room: Room): StackNode | undefined {
  const { height, margin } = room;
  const foot = column([...credit(card, room, card.detail.slice(0, 1)), ...staleText(card, room)], {
    padding: [GAP, margin, margin, margin],
  });
  const taken = 2 * GAP + heightOf(foot);
  const leaving = (share: number): number =>
    height - taken - Math.max(LEAST_PHOTO_HEIGHT, share * height);
  const { title } = card.story;
  const fitting =
    largestHeadline(title, room, leaving(PHOTO.good), largestWithPhoto(room)) ??
    largestHeadline(title, room, leaving(PHOTO.least), SMALLEST, SMALLEST);
  if (!fitting) return undefined;
  // A point is a small price for a line's worth of photo.
  const smaller = wrapped(
    title,
    headlineFont(Math.max(SMALLEST + 1, fitting.size - room.step - 1)),
    room,
  );
  const headline = smaller.lines < fitting.lines ? smaller : fitting;
  const free = height - taken - heightOf(headline);
  return column([
    { ...photo, height: Math.floor(Math.min(free, PHOTO.most * height)) },
    column([headline], { padding: [2 * GAP, margin, 0, margin] }),
    SPACER,
    foot,
  ]);
}

/** Builds a face around a headline. Given none, its height is what the rest of the face takes. */
type Frame = (headline?: TextNode) => StackNode;

/**
 * The first of `frames` that holds the whole headline. In the last, large text gives up half its
 * gain, and only then is the headline cut. `enlarge` offers a size above the smallest.
 */
function fitHeadline(
  title: string,
  room: Room,
  frames: Frame[],
  enlarge: (height: number) => TextNode | undefined,
): StackNode | undefined {
  const barest = frames[frames.length - 1];
  const reduced = SMALLEST - room.step / 2;
  for (const frame of frames) {
    const height = room.height - heightOf(frame());
    const smallest = frame === barest ? reduced : SMALLEST;
    const headline = enlarge(height) ?? largestHeadline(title, room, height, SMALLEST, smallest);
    if (headline) return frame(headline);
  }
  const headline = wrapped(title, headlineFont(reduced), room);
  const lines = Math.floor((room.height - heightOf(barest())) / (headline.size * LINE_HEIGHT));
  return lines < LEAST_LINES && !room.isLast ? undefined : barest(cutTo(headline, lines));
}

/** The shade belongs to the words' own stack, so it is behind every line however they wrap. */
function overPhoto(card: StoryCard, photo: ImageNode, room: Room): StackNode | undefined {
  const { margin } = room;
  const { title } = card.story;
  const stale = staleText(card, room);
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
  const feet = [
    [...credit(card, room, card.detail), ...stale],
    [nameText(card, room), ...stale],
    stale,
  ];
  const root = fitHeadline(title, room, feet.map(frame), (height) =>
    largestHeadline(
      title,
      room,
      height - PHOTO.least * room.height + margin,
      largestWithPhoto(room),
    ),
  );
  for (const node of root ? nodesOf(root) : []) if (node.is === "text") node.tone = "onPhoto";
  return root;
}

function withoutPhoto(card: StoryCard, room: Room): StackNode | undefined {
  const { margin, step } = room;
  const { title } = card.story;
  const name = column([headingText(card.heading, room)], { padding: [0, 0, GAP, 0] });
  const stale = staleText(card, room);
  const frame =
    (top: Child, foot: FaceNode[]): Frame =>
    (headline) => {
      const bottom = foot.length > 0 && column(foot, { padding: [GAP, 0, 0, 0] });
      const root = column([top, headline, SPACER, bottom], {
        padding: [margin - 1, margin, margin - 2, margin],
      });
      // A headline of a few words cannot fill the box, so it stands in the middle.
      if (headline && (headline.lines <= 2 || heightOf(root) < (room.height * 5) / 6))
        root.children.splice(top ? 1 : 0, 0, SPACER);
      return root;
    };
  const detail = whole(card.detail, DETAIL, room);
  const frames = [frame(name, [detail, ...stale]), frame(name, stale), frame(false, stale)];
  return fitHeadline(title, room, frames, (height) => {
    const largest = Math.min(LARGEST, Math.round(height / 3)) - step;
    return largestHeadline(title, room, height, largest);
  });
}

export const storyCardLayout =
  (card: StoryCard): Layout =>
  (room) => {
    const smallest = wrapped(card.story.title, headlineFont(SMALLEST), room);
    // A word that is broken across lines is harder to read than a smaller one.
    if (!room.isLast && breaksWords(smallest, room, room.width)) return undefined;
    const picture = photoOf(card.story, "wide", room, room.box, 0);
    const photo = picture && ({ ...picture, isFullWidth: true } as const);
    const root = photo
      ? (underPhoto(card, photo, photoRoom(room)) ?? overPhoto(card, photo, photoRoom(room)))
      : withoutPhoto(card, room);
    return root && { ...root, label: card.label };
  };
