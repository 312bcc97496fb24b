// The medium faces of Latest and Trending. Each keeps its first story's photo. It drops the other
// photos, then the times, then a row, and cuts a headline only when it is alone and still too long.
import type { Headline } from "../../data";
import type { Layout, Room } from "../design";
import { column, type ImageNode, LINE_HEIGHT, row, type StackNode, textHeight } from "../face";
import {
  enlargeRows,
  ifFits,
  type MeasuredRows,
  measureRows,
  type Row,
  spreadRows,
  TARGET_HEIGHT,
} from "../list";
import { cutTo, DETAIL, figure, headlineFont, whole, wrapped } from "../typography";
import { photoOf } from "./photos";

const SIZE = 14;
const SMALLEST = 13;
const PHOTO_GAP = 10;
const THUMBNAIL_SIDE = 46;
const LARGEST_THUMBNAIL_SIDE = 56;
const TALLEST_SIDE_PHOTO = 135;
/** A wide photo that stands in its story's row is cropped to one of these. */
const ROW_PHOTOS = { large: { width: 90, height: 60 }, small: { width: 44, height: 44 } };
/** Headlines with neither a time nor a numeral to part them need the most air. */
const GAPS = { numbered: 4, timed: 5, bare: 8 };

export type StoryLine = {
  story: Headline;
  link: string;
  label: string;
  detail?: string[];
  /** At the left of a Trending row: its rank, or a dot where there is no ranking. */
  marker?: number | "dot";
};

function markerOf(marker: number | "dot", size: number, room: Room): StackNode {
  const headlineSize = size + room.step;
  if (marker === "dot") {
    const top = Math.round(textHeight(headlineSize) / 2) - 2;
    const dot = { is: "bar", width: 5, height: 5, tone: "trending" } as const;
    return column([dot], { width: 12, padding: [top, 0, 0, 0] });
  }
  const font = { ...headlineFont(headlineSize + 5), weight: "bold", tone: "trending" } as const;
  const digits = `${marker}`;
  return column([figure(digits, font)], { width: Math.ceil(font.size * 0.6 * digits.length) + 8 });
}

type RowOptions = { size: number; photo?: ImageNode; hasDetail?: boolean; mostLines?: number };

function storyRow(line: StoryLine, room: Room, options: RowOptions): Row {
  const { size, photo, hasDetail, mostLines = Infinity } = options;
  const marker = line.marker ? markerOf(line.marker, size, room) : undefined;
  const width = room.width - (marker?.width ?? 0) - (photo ? photo.width + PHOTO_GAP : 0);
  const title = cutTo(wrapped(line.story.title, headlineFont(size), room, width), mostLines);
  const detail = hasDetail && line.detail && whole(line.detail, DETAIL, room, width);
  let content = column([title, detail]);
  if (marker) content = row([marker, { ...content, grow: true }]);
  if (photo)
    content = row([{ ...content, grow: true }, photo], { gap: PHOTO_GAP, align: "center" });
  return { content, link: line.link, label: line.label };
}

const mostRows = (lines: StoryLine[], room: Room): number =>
  Math.min(lines.length, Math.floor(room.height / TARGET_HEIGHT));

/** At the usual size, a point smaller if they need it, or larger if they leave the box loose. */
function bestSize(count: number, atSize: (size: number) => MeasuredRows): MeasuredRows | undefined {
  const smallest = ifFits(atSize(SMALLEST));
  const rows = smallest && ifFits(atSize(SIZE));
  if (!rows) return smallest;
  return enlargeRows(rows, count === 1 ? 12 : 4, (points) => atSize(SIZE + points));
}

/** One headline that barely fits. Large text gives up half its gain, then the photo, then it is cut. */
function loneHeadline(line: StoryLine, room: Room): StackNode | undefined {
  for (const photo of [photoOf(line.story, "wide", room, ROW_PHOTOS.small), undefined]) {
    for (let size = SMALLEST; size >= SMALLEST - room.step / 2; size--) {
      const rows = ifFits(measureRows([storyRow(line, room, { size, photo })], room, 0));
      if (rows) return spreadRows(rows, true);
    }
  }
  const height = room.height - room.margin;
  const mostLines = Math.floor(height / ((SMALLEST + room.step) * LINE_HEIGHT));
  if (mostLines < 3 && !room.isLast) return undefined;
  const only = storyRow(line, room, { size: SMALLEST, mostLines: Math.max(1, mostLines) });
  return spreadRows(measureRows([only], room, 0), false);
}

/** Which rows have their time, and which their photo. */
type Parts = { details: boolean[]; photos: boolean[] };

function latestRows(shown: StoryLine[], room: Room, size: number, parts: Parts): MeasuredRows {
  const side = Math.min(THUMBNAIL_SIDE + 2 * (size - SIZE), LARGEST_THUMBNAIL_SIDE);
  const alone = {
    width: Math.round(room.width / 4),
    height: Math.min(room.height - room.margin, 110),
  };
  const rows = shown.map((line, index) => {
    const photo =
      (shown.length === 1 && photoOf(line.story, "wide", room, alone)) ||
      photoOf(line.story, "square", room, { width: side, height: side });
    const hasDetail = parts.details[index];
    return storyRow(line, room, {
      size,
      hasDetail,
      photo: parts.photos[index] ? photo : undefined,
    });
  });
  const isBare = parts.details.slice(0, -1).includes(false);
  return measureRows(rows, room, isBare ? GAPS.bare : GAPS.timed);
}

/** All that fits around these whole headlines and the first photo: times, then photos, from the top. */
function partsThatFit(shown: StoryLine[], room: Room): Parts | undefined {
  const parts = { details: shown.map(() => false), photos: shown.map((_, index) => index === 0) };
  const fits = (): boolean => latestRows(shown, room, SMALLEST, parts).spare >= 0;
  if (!fits()) return undefined;
  for (const part of [parts.details, parts.photos]) {
    for (let index = 0; index < shown.length; index++) {
      part[index] = true;
      if (fits()) continue;
      part[index] = false;
      break;
    }
  }
  return parts;
}

/** Stories with their times and thumbnails. */
export const latestBody =
  (lines: StoryLine[]): Layout =>
  (room) => {
    const usualHeight = textHeight(SMALLEST + room.step, 2) + textHeight(DETAIL.size + room.step);
    const usual = Math.max(1, Math.floor((room.height - 3) / (usualHeight + GAPS.timed)));
    for (let count = Math.min(mostRows(lines, room), usual + 1); count > 0; count--) {
      const shown = lines.slice(0, count);
      const all = { details: shown.map(() => true), photos: shown.map(() => true) };
      const fitsAll = latestRows(shown, room, SMALLEST, all).spare >= 0;
      // A further row is not worth the others' times or photos.
      const parts = fitsAll ? all : count <= usual && partsThatFit(shown, room);
      if (!parts) continue;
      const rows = bestSize(count, (size) => latestRows(shown, room, size, parts));
      if (rows) return spreadRows(rows, count < lines.length);
    }
    return loneHeadline(lines[0], room);
  };

const trendingRows = (shown: StoryLine[], room: Room, lead?: ImageNode): MeasuredRows | undefined =>
  bestSize(shown.length, (size) => {
    const rows = shown.map((line, index) =>
      storyRow(line, room, { size, photo: index === 0 ? lead : undefined }),
    );
    return measureRows(rows, room, GAPS.numbered);
  });

function photoBesideRows(shown: StoryLine[], room: Room, hasMore: boolean): StackNode | undefined {
  const [{ story, link, label }] = shown;
  const height = room.height - room.margin;
  if (height < TARGET_HEIGHT || (height > TALLEST_SIDE_PHOTO && shown.length > 1)) return undefined;
  for (const share of [0.3, 0.22]) {
    const width = Math.round(room.width * share);
    const photo = photoOf(story, "wide", room, { width, height });
    const rows = photo && trendingRows(shown, { ...room, width: room.width - width - PHOTO_GAP });
    if (!rows) continue;
    const list: StackNode = { ...spreadRows(rows, hasMore), grow: true };
    return row([list, column([photo], { width, link, label })], { gap: PHOTO_GAP });
  }
  return undefined;
}

/** With no photo to show, these are the plain rows. */
function photoInFirstRow(shown: StoryLine[], room: Room, hasMore: boolean): StackNode | undefined {
  const rowsWith = (size: typeof ROW_PHOTOS.large): MeasuredRows | undefined =>
    trendingRows(shown, room, photoOf(shown[0].story, "wide", room, size));
  // In a narrow box the large photo would squeeze its headline into a tall, thin column.
  const isWide = room.width >= 3 * ROW_PHOTOS.large.width + 10 * room.step;
  const rows = (isWide && rowsWith(ROW_PHOTOS.large)) || rowsWith(ROW_PHOTOS.small);
  return rows && spreadRows(rows, hasMore);
}

/** Numbered headlines, and the first one's photo. */
export const trendingBody =
  (lines: StoryLine[]): Layout =>
  (room) => {
    for (let count = mostRows(lines, room); count > 0; count--) {
      const shown = lines.slice(0, count);
      const hasMore = count < lines.length;
      const body = photoBesideRows(shown, room, hasMore) ?? photoInFirstRow(shown, room, hasMore);
      if (body) return body;
    }
    return loneHeadline(lines[0], room);
  };
