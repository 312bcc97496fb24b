import { listenText } from "@/constants/strings/listening";
import { newsText } from "@/constants/strings/news";
import { timeText } from "@/constants/strings/time";
import { widgetText } from "@/constants/strings/widgets";
import { appLink, paths } from "@/src/data/links/appLinks";
import { TRENDING_SPAN_MS } from "@/src/data/news/story";
import { formatTime, shortDate } from "@/src/data/time/format";
import { dayAt } from "@/src/data/time/zone";

import type { Headline, StoriesData } from "../data";
import { cardLayout, type ListFrame, listLayout, rowLimit, spread } from "./card";
import { column, leadingOf, row, type StackNode, textHeight } from "./face";
import {
  EXPIRES_AFTER_MS,
  HEADINGS,
  HOME_LINKS,
  messageDesign,
  type Scene,
  sentence,
  STALE_AFTER_MS,
  staleNote,
  type Widget,
} from "./states";
import {
  cuttable,
  DETAIL,
  figure,
  type Font,
  type Layout,
  type Room,
  ROW_TITLE,
  sizeOf,
  whole,
  widthOfNode,
} from "./typography";

const THUMBNAIL = 44;
const LEAST_GAP = 3;

type Line = { story: Headline; rank?: number; detail?: string[]; label: string };

const linkTo = ({ id }: Headline): string => appLink(paths.story(id));

/** "9:40 AM", then "Yesterday", then a date. */
function ageOf({ at }: Headline, { now, clock, box }: Scene): string[] {
  const day = dayAt(at, clock.zone);
  const daysAgo = dayAt(now, clock.zone) - day;
  if (daysAgo > 1) return [shortDate(day)];
  if (!box.redrawsOnTime) return [`${shortDate(day)}, ${formatTime(at, clock)}`, shortDate(day)];
  return [daysAgo === 1 ? timeText.yesterday : formatTime(at, clock)];
}

/** These lines as rows, if every title but one can have the two lines that it needs. */
function tryRows(
  lines: Line[],
  room: Room,
  details: boolean,
  images: boolean,
): StackNode | undefined {
  const size = sizeOf(ROW_TITLE, room);
  const rankSize = 22 + room.step;
  const rankWidth = Math.ceil(rankSize * 0.7);
  const parts = lines.map(({ story, rank, detail }) => {
    const image = images ? story.image : undefined;
    const width = room.width - (rank ? rankWidth + 8 : 0) - (image ? THUMBNAIL + 8 : 0);
    const title = cuttable(story.title, ROW_TITLE, room, width, lines.length > 1 ? 3 : 4);
    const note = details && detail ? whole(detail, DETAIL, room, width) : undefined;
    const least = Math.max(image ? THUMBNAIL : 0, rank ? textHeight(rankSize, 1) : 0);
    const text = textHeight(size, 1) + (note ? textHeight(note.size, note.lines) + 1 : 0);
    const wanted = title.lines;
    title.lines = 1;
    return { image, title, note, least, text, wanted };
  });

  // Spare lines go round the titles from the top.
  const tall = (part: (typeof parts)[0], more = 0): number =>
    Math.max(part.least, part.text + more);
  let spare = parts.reduce((left, part) => left - tall(part) - LEAST_GAP, room.height + LEAST_GAP);
  for (let round = 1; round < 4; round++) {
    for (const part of parts) {
      const cost = tall(part, leadingOf(size)) - tall(part);
      if (part.wanted <= round || part.title.lines < round || cost > spare) continue;
      spare -= cost;
      part.text += leadingOf(size);
      part.title.lines++;
    }
  }
  const cramped = parts.filter(({ title, wanted }) => title.lines < Math.min(2, wanted)).length;
  const barest = room.last && lines.length === 1 && !details && !images;
  if (!barest && (spare < 0 || cramped > (lines.length > 2 ? 1 : 0))) return undefined;

  const rows = parts.map(({ image, title, note }, index) => {
    const { story, rank, label } = lines[index];
    const numeral = !!rank && figure(`${rank}`, rankSize, "bold", "trending");
    return row(
      [
        numeral && column([numeral], { width: rankWidth, align: "center" }),
        column([title, note], { grow: true, gap: 1 }),
        !!image && { is: "image", file: image, size: THUMBNAIL },
      ],
      { gap: 8, align: "center", link: linkTo(story), label },
    );
  });
  return spread(rows, room);
}

/** Drops the detail line, then the image, then a row. */
const storyRows =
  (lines: Line[], usual: number): Layout =>
  (room) => {
    for (let count = Math.min(lines.length, rowLimit(usual, room)); count > 0; count--) {
      const shown = lines.slice(0, count);
      const full = tryRows(shown, room, true, true);
      if (full) return full;
      // An extra row is not worth the others' details or pictures.
      if (count > usual) continue;
      const rows = tryRows(shown, room, false, true) ?? tryRows(shown, room, false, false);
      if (rows) return rows;
    }
    return undefined;
  };

const listenButton: ListFrame["action"] = (room) => {
  const font: Font = { style: "caption", weight: "semibold", tone: "news" };
  const text = whole([listenText.listen], font, room);
  const size = text.size + 3;
  const options = { gap: 4, link: appLink(paths.listen), label: listenText.listen };
  return {
    node: row([{ is: "icon", name: "playCircle", size, tone: "news" }, text], {
      ...options,
      align: "center",
    }),
    width: size + 4 + widthOfNode(text),
  };
};

export const latestWidget: Widget<StoriesData> = {
  expiresAt: () => Infinity,
  moments: ({ fetchedAt }) => [fetchedAt + STALE_AFTER_MS],
  design({ stories, fetchedAt }, scene) {
    const stale = staleNote(fetchedAt, scene);
    const heading = HEADINGS.latest;
    const lines = stories.map((story): Line => {
      const detail = ageOf(story, scene);
      return { story, detail, label: sentence([story.title, detail[0]]) };
    });
    const name = widgetText.names.latest;
    if (scene.box.size === "small") {
      const [{ story, detail = [], label }] = lines;
      const layout = cardLayout({ heading, title: story.title, notes: [detail], stale });
      return { link: linkTo(story), label: sentence([name, label, stale?.[0]]), layout };
    }
    const about = { link: HOME_LINKS.latest, label: sentence([name, stale?.[0]]) };
    const frame = { ...about, heading, stale, action: listenButton };
    return { ...about, layout: listLayout(frame, storyRows(lines, 2)) };
  },
};

export const trendingWidget: Widget<StoriesData> = {
  expiresAt: ({ fetchedAt }) => fetchedAt + EXPIRES_AFTER_MS,
  moments: ({ fetchedAt, stories }) => [
    fetchedAt + STALE_AFTER_MS,
    ...stories.map(({ at }) => at + TRENDING_SPAN_MS),
  ],
  design({ stories, ranked, fetchedAt }, scene) {
    const stale = staleNote(fetchedAt, scene);
    const heading = HEADINGS.trending;
    const lines = stories
      .filter(({ at }) => ranked || at + TRENDING_SPAN_MS > scene.now)
      .map((story, index): Line => {
        const rank = ranked ? index + 1 : undefined;
        return { story, rank, label: sentence([!!rank && newsText.rank(rank), story.title]) };
      });
    if (lines.length === 0) return messageDesign("trending", widgetText.noStories, { stale });
    const name = widgetText.names.trending;
    const caption = ranked ? newsText.mostRead : newsText.recent;
    if (scene.box.size === "small") {
      const [{ story }] = lines;
      const note = ranked ? [widgetText.firstThisWeek, newsText.rank(1)] : [caption];
      const layout = cardLayout({ heading, title: story.title, notes: [note], stale });
      const label = sentence([name, note[0], story.title, stale?.[0]]);
      return { link: linkTo(story), label, layout };
    }
    const about = { link: HOME_LINKS.trending, label: sentence([name, caption, stale?.[0]]) };
    // Numerals speak for themselves, so their caption gives way to the news that they are old.
    const frame = { ...about, heading, stale, caption: ranked && stale ? undefined : caption };
    return { ...about, layout: listLayout(frame, storyRows(lines, 3)) };
  },
};
