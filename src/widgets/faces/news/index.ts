import { listenText } from "@/constants/strings/listening";
import { newsText } from "@/constants/strings/news";
import { timeText } from "@/constants/strings/time";
import { widgetText } from "@/constants/strings/widgets";
import { appLink, paths } from "@/src/data/links/appLinks";
import { TRENDING_SPAN_MS } from "@/src/data/news/story";
import { joinParts } from "@/src/data/text/text";
import { formatTime, shortDate } from "@/src/data/time/format";
import { dayAt } from "@/src/data/time/zone";

import type { Headline, StoriesData } from "../../data";
import type { LayoutArea } from "../design";
import { heightOf, icon, joinSentences, row, SPACER } from "../face";
import { type HeaderButton, listLayout } from "../list";
import {
  datedNoteDay,
  EXPIRES_AFTER_MS,
  type FaceInputs,
  headingOf,
  HOME_LINKS,
  messageDesign,
  STALE_AFTER_MS,
  staleNote,
  type Widget,
} from "../states";
import { semiboldFont, unmeasuredText, widthOfText } from "../typography";
import { storyCardLayout } from "./storyCard";
import { latestBody, type StoryItem, trendingBody } from "./storyRows";

const linkTo = ({ id }: Headline): string => appLink(paths.story(id));

/** "9:40 AM", then "Yesterday", then a date. */
function ageOf({ at }: Headline, { now, clock, box }: FaceInputs): string[] {
  const day = dayAt(at, clock.zone);
  const daysAgo = dayAt(now, clock.zone) - day;
  if (daysAgo > 1 || daysAgo < 0) return [shortDate(day)];
  const time = formatTime(at, clock);
  if (!box.redrawsOnTime) return [joinParts([shortDate(day), time]), shortDate(day)];
  return [daysAgo === 1 ? timeText.yesterday : time];
}

/** Tinting would whiten the pill and its word alike, so there the word stands alone. */
function listenPill(area: LayoutArea): HeaderButton {
  const { isTinted } = area.box;
  const tone = isTinted ? "news" : "onPill";
  const word = unmeasuredText(listenText.listen, semiboldFont(12, tone), area);
  const play = icon("play", word.size - 2, tone);
  const width = play.size + 5 + widthOfText(word, area) + (isTinted ? 10 : 24);
  const node = row([SPACER, play, word, SPACER], {
    gap: 5,
    align: "center",
    width,
    height: Math.round(heightOf(word)) + 12,
    fill: isTinted ? undefined : "pill",
  });
  return { node, width, link: appLink(paths.listen), label: listenText.listen };
}

export const latestWidget: Widget<StoriesData> = {
  hasTintedFaces: true,
  expiresAt: () => Infinity,
  changeTimes: ({ fetchedAt }) => [fetchedAt + STALE_AFTER_MS],
  changingDays: ({ fetchedAt, stories }, zone) => [
    datedNoteDay(fetchedAt, zone),
    // A story has its time on its own day, "Yesterday" on the next, and then its date.
    ...stories.flatMap(({ at }) => [0, 1, 2].map((later) => dayAt(at, zone) + later)),
  ],
  design({ stories, fetchedAt }, inputs) {
    const stale = staleNote(fetchedAt, inputs);
    const heading = headingOf("latest", inputs);
    const label = widgetText.names.latest;
    const items = stories.map((story) => {
      const detail = ageOf(story, inputs);
      return { story, detail, link: linkTo(story), label: joinSentences([story.title, detail[0]]) };
    });
    if (inputs.box.size === "small") {
      const [first] = items;
      const spoken = joinSentences([inputs.newsroomName, first.label, stale?.[0]]);
      const layout = storyCardLayout({ ...first, heading, stale, label: spoken });
      return { link: first.link, label, layout };
    }
    const link = HOME_LINKS.latest;
    const name = joinSentences([label, inputs.newsroomName]);
    const header = { heading, link, name, notices: [stale], button: listenPill };
    return { link, label, layout: listLayout(header, latestBody(items)) };
  },
};

export const trendingWidget: Widget<StoriesData> = {
  hasTintedFaces: true,
  expiresAt: ({ fetchedAt }) => fetchedAt + EXPIRES_AFTER_MS,
  changeTimes: ({ fetchedAt, stories, ranked }) => [
    fetchedAt + STALE_AFTER_MS,
    ...(ranked ? [] : stories.map(({ at }) => at + TRENDING_SPAN_MS)),
  ],
  changingDays: ({ fetchedAt }, zone) => [datedNoteDay(fetchedAt, zone)],
  design({ stories, ranked, fetchedAt }, inputs) {
    const stale = staleNote(fetchedAt, inputs);
    const heading = headingOf("trending", inputs);
    const label = widgetText.names.trending;
    const rankOf = (story: Headline): number | undefined => (ranked ? story.rank : undefined);
    const items = stories
      .filter(({ at }) => ranked || at + TRENDING_SPAN_MS > inputs.now)
      .map((story): StoryItem => {
        const rank = rankOf(story);
        const spoken = joinSentences([!!rank && newsText.rank(rank), story.title]);
        return { story, rankLabel: rank ?? "dot", link: linkTo(story), label: spoken };
      });
    if (items.length === 0) return messageDesign("trending", widgetText.noStories, inputs, stale);
    if (inputs.box.size === "small") {
      const [{ story, link }] = items;
      const rank = rankOf(story);
      const detail = rank
        ? [widgetText.rankThisWeek(rank), newsText.rank(rank)]
        : [ranked ? newsText.mostRead : newsText.recent];
      const spoken = joinSentences([detail[0], story.title, stale?.[0]]);
      const layout = storyCardLayout({ story, heading, detail, stale, label: spoken });
      return { link, label, layout };
    }
    const link = HOME_LINKS.trending;
    // Rank numbers explain the list, so its caption is optional. An unranked list must say
    // "Recent".
    const notes = ranked
      ? { notices: [stale], caption: [newsText.mostRead] }
      : { notices: [[newsText.recent], stale] };
    const header = { heading, link, name: label, ...notes };
    return { link, label, layout: listLayout(header, trendingBody(items)) };
  },
};
