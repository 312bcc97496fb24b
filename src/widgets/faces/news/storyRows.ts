// The medium faces of Latest and Trending. Each keeps its first story's photo. It drops the other
// photos, then the times, then a row, and cuts a headline only when it is alone and still too long.
import type { Headline } from "../../data";
import type { Layout, LayoutArea } from "../design";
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
import {
  DETAIL_FONT,
  fixedSizeText,
  headlineFont,
  limitLines,
  uncutText,
  wrappedText,
} from "../typography";
import { photoOf } from "./photos";

const USUAL_SIZE = 14;
const SMALLEST_SIZE = 13;
const PHOTO_GAP = 10;
const THUMBNAIL_SIDE = 46;
const LARGEST_THUMBNAIL_SIDE = 56;
const TALLEST_SIDE_PHOTO = 135;
/** A wide photo that stands in its story's row is cropped to one of these. */
const ROW_PHOTOS = { large: { width: 90, height: 60 }, small: { width: 44, height: 44 } };
/** Rows with neither a time nor a rank number need the widest gap to look separate. */
const GAPS = { numbered: 4, timed: 5, bare: 8 };

export type StoryItem = {
  story: Headline;
  link: string;
  label: string;
  detail?: string[];
  /** At the left of a Trending row: its rank, or a dot where there is no ranking. */
  rankLabel?: number | "dot";
};

function rankLabelNode(rankLabel: number | "dot", size: number, area: LayoutArea): StackNode {
  const headlineSize = size + area.extraPoints;
  if (rankLabel === "dot") {
    const top = Math.round(textHeight(headlineSize) / 2) - 2;
    const dot = { is: "bar", width: 5, height: 5, tone: "trending" } as const;
    return column([dot], { width: 12, padding: [top, 0, 0, 0] });
  }
  const font = { ...headlineFont(headlineSize + 5), weight: "bold", tone: "trending" } as const;
  const digits = `${rankLabel}`;
  return column([fixedSizeText(digits, font)], {
    width: Math.ceil(font.size * 0.6 * digits.length) + 8,
  });
}

type RowOptions = { size: number; photo?: ImageNode; hasDetail?: boolean; mostLines?: number };

function storyRow(item: StoryItem, area: LayoutArea, options: RowOptions): Row {
  const { size, photo, hasDetail, mostLines = Infinity } = options;
  const rankLabel = item.rankLabel ? rankLabelNode(item.rankLabel, size, area) : undefined;
  const width = area.width - (rankLabel?.width ?? 0) - (photo ? photo.width + PHOTO_GAP : 0);
  const title = limitLines(
    wrappedText(item.story.title, headlineFont(size), area, width),
    mostLines,
  );
  const detail = hasDetail && item.detail && uncutText(item.detail, DETAIL_FONT, area, width);
  let content = column([title, detail]);
  if (rankLabel) content = row([rankLabel, { ...content, grow: true }]);
  if (photo)
    content = row([{ ...content, grow: true }, photo], { gap: PHOTO_GAP, align: "center" });
  return { content, link: item.link, label: item.label };
}

const mostRows = (items: StoryItem[], area: LayoutArea): number =>
  Math.min(items.length, Math.floor(area.height / TARGET_HEIGHT));

/** At the usual size, a point smaller if they need it, or larger if they leave the box loose. */
function bestSize(count: number, atSize: (size: number) => MeasuredRows): MeasuredRows | undefined {
  const smallest = ifFits(atSize(SMALLEST_SIZE));
  const rows = smallest && ifFits(atSize(USUAL_SIZE));
  if (!rows) return smallest;
  return enlargeRows(rows, count === 1 ? 12 : 4, (points) => atSize(USUAL_SIZE + points));
}

/** Fits one long headline: shrinks large text, then drops the photo, then cuts the headline. */
function loneHeadline(item: StoryItem, area: LayoutArea): StackNode | undefined {
  for (const photo of [photoOf(item.story, "wide", area, ROW_PHOTOS.small), undefined]) {
    for (let size = SMALLEST_SIZE; size >= SMALLEST_SIZE - area.extraPoints / 2; size--) {
      const rows = ifFits(measureRows([storyRow(item, area, { size, photo })], area, 0));
      if (rows) return spreadRows(rows, true);
    }
  }
  const height = area.height - area.margin;
  const mostLines = Math.floor(height / ((SMALLEST_SIZE + area.extraPoints) * LINE_HEIGHT));
  if (mostLines < 3 && !area.isSmallestText) return undefined;
  const only = storyRow(item, area, { size: SMALLEST_SIZE, mostLines: Math.max(1, mostLines) });
  return spreadRows(measureRows([only], area, 0), false);
}

/** Which rows have their time, and which their photo. */
type Parts = { details: boolean[]; photos: boolean[] };

function latestRows(
  shown: StoryItem[],
  area: LayoutArea,
  size: number,
  parts: Parts,
): MeasuredRows {
  const side = Math.min(THUMBNAIL_SIDE + 2 * (size - USUAL_SIZE), LARGEST_THUMBNAIL_SIDE);
  const alone = {
    width: Math.round(area.width / 4),
    height: Math.min(area.height - area.margin, 110),
  };
  const rows = shown.map((item, index) => {
    const photo =
      (shown.length === 1 && photoOf(item.story, "wide", area, alone)) ||
      photoOf(item.story, "square", area, { width: side, height: side });
    const hasDetail = parts.details[index];
    return storyRow(item, area, {
      size,
      hasDetail,
      photo: parts.photos[index] ? photo : undefined,
    });
  });
  const isBare = parts.details.slice(0, -1).includes(false);
  return measureRows(rows, area, isBare ? GAPS.bare : GAPS.timed);
}

/** All that fits around these whole headlines and the first photo: times, then photos, from the top. */
function partsThatFit(shown: StoryItem[], area: LayoutArea): Parts | undefined {
  const parts = { details: shown.map(() => false), photos: shown.map((_, index) => index === 0) };
  const fits = (): boolean => latestRows(shown, area, SMALLEST_SIZE, parts).spare >= 0;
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
  (items: StoryItem[]): Layout =>
  (area) => {
    const usualHeight =
      textHeight(SMALLEST_SIZE + area.extraPoints, 2) +
      textHeight(DETAIL_FONT.size + area.extraPoints);
    const usual = Math.max(1, Math.floor((area.height - 3) / (usualHeight + GAPS.timed)));
    for (let count = Math.min(mostRows(items, area), usual + 1); count > 0; count--) {
      const shown = items.slice(0, count);
      const all = { details: shown.map(() => true), photos: shown.map(() => true) };
      const fitsAll = latestRows(shown, area, SMALLEST_SIZE, all).spare >= 0;
      // One more row than usual is shown only if every row keeps its time and photo.
      const parts = fitsAll ? all : count <= usual && partsThatFit(shown, area);
      if (!parts) continue;
      const rows = bestSize(count, (size) => latestRows(shown, area, size, parts));
      if (rows) return spreadRows(rows, count < items.length);
    }
    return loneHeadline(items[0], area);
  };

const trendingRows = (
  shown: StoryItem[],
  area: LayoutArea,
  lead?: ImageNode,
): MeasuredRows | undefined =>
  bestSize(shown.length, (size) => {
    const rows = shown.map((item, index) =>
      storyRow(item, area, { size, photo: index === 0 ? lead : undefined }),
    );
    return measureRows(rows, area, GAPS.numbered);
  });

function photoBesideRows(
  shown: StoryItem[],
  area: LayoutArea,
  hasMore: boolean,
): StackNode | undefined {
  const [{ story, link, label }] = shown;
  const height = area.height - area.margin;
  if (height < TARGET_HEIGHT || (height > TALLEST_SIDE_PHOTO && shown.length > 1)) return undefined;
  for (const share of [0.3, 0.22]) {
    const width = Math.round(area.width * share);
    const photo = photoOf(story, "wide", area, { width, height });
    const rows = photo && trendingRows(shown, { ...area, width: area.width - width - PHOTO_GAP });
    if (!rows) continue;
    const list: StackNode = { ...spreadRows(rows, hasMore), grow: true };
    return row([list, column([photo], { width, link, label })], { gap: PHOTO_GAP });
  }
  return undefined;
}

/** With no photo to show, these are the plain rows. */
function photoInFirstRow(
  shown: StoryItem[],
  area: LayoutArea,
  hasMore: boolean,
): StackNode | undefined {
  const rowsWith = (size: typeof ROW_PHOTOS.large): MeasuredRows | undefined =>
    trendingRows(shown, area, photoOf(shown[0].story, "wide", area, size));
  // In a narrow box the large photo would squeeze its headline into a tall, thin column.
  const isWide = area.width >= 3 * ROW_PHOTOS.large.width + 10 * area.extraPoints;
  const rows = (isWide && rowsWith(ROW_PHOTOS.large)) || rowsWith(ROW_PHOTOS.small);
  return rows && spreadRows(rows, hasMore);
}

/** Numbered headlines, and the first one's photo. */
export const trendingBody =
  (items: StoryItem[]): Layout =>
  (area) => {
    for (let count = mostRows(items, area); count > 0; count--) {
      const shown = items.slice(0, count);
      const hasMore = count < items.length;
      const body = photoBesideRows(shown, area, hasMore) ?? photoInFirstRow(shown, area, hasMore);
      if (body) return body;
    }
    return loneHeadline(items[0], area);
  };
