// The shared cache: the little that each widget needs, with times as numbers.
import * as z from "zod/mini";

import type { City } from "@/src/data/city/city";
import { optionalIfInvalid } from "@/src/data/validation/schemas";
import { weatherSchema } from "@/src/data/weather/snapshot";
import { cacheSlot, type Slot } from "@/src/storage/database";
import { cityKey } from "@/src/storage/sourceKeys";

import { byKind, type WidgetKind } from "./kinds";

const headlineSchema = z.object({
  id: z.string(),
  title: z.string(),
  at: z.number(),
  /** Its number in the Trending tab. */
  rank: z.optional(z.number()),
  /** The files of its square thumbnail and, for a story that leads a widget, its wide one. */
  image: z.optional(z.string()),
  wideImage: z.optional(z.string()),
});

const storiesSchema = z.object({
  fetchedAt: z.number(),
  ranked: z.boolean(),
  stories: z.array(headlineSchema),
});

const widgetEventSchema = z.object({
  id: z.string(),
  title: z.string(),
  place: z.optional(z.string()),
  isSchool: z.optional(z.boolean()),
  titleHoldsTime: z.optional(z.boolean()),
  allDay: z.boolean(),
  hasEnd: z.boolean(),
  start: z.number(),
  over: z.number(),
  firstDay: z.number(),
  lastDay: z.number(),
});

const eventsSchema = z.object({
  hasCalendars: z.boolean(),
  /** Of the calendar read most lately, and of the one read least lately. */
  fetchedAt: z.number(),
  oldestAt: z.number(),
  /** The last day that all of its calendars are known for. */
  coveredDay: z.number(),
  /** In order of start. */
  events: z.array(widgetEventSchema),
});

const forecastSchema = z.object({ fetchedAt: z.number(), snapshot: weatherSchema });

export type Headline = z.infer<typeof headlineSchema>;
export type StoriesData = z.infer<typeof storiesSchema>;
export type WidgetEvent = z.infer<typeof widgetEventSchema>;
export type EventsData = z.infer<typeof eventsSchema>;
export type WeatherData = z.infer<typeof forecastSchema>;

/** Each widget's type and its part of the stored record both come from here. */
const DATA_SCHEMAS = {
  latest: storiesSchema.check(z.refine(({ stories }) => stories.length > 0)),
  trending: storiesSchema,
  events: eventsSchema,
  meetings: eventsSchema,
  weather: forecastSchema,
} satisfies Record<WidgetKind, z.ZodMiniType<{ fetchedAt: number }>>;

export type WidgetData = { [Kind in WidgetKind]: z.infer<(typeof DATA_SCHEMAS)[Kind]> };

/** What a widget shows and since when, and any newer data with the moment that it takes over. */
export type WidgetRecord<Data> = {
  current: Data;
  since: number;
  pending?: { data: Data; at: number };
};
export type WidgetCache = { [Kind in WidgetKind]?: WidgetRecord<WidgetData[Kind]> };

/** A damaged record costs its own widget alone. */
const cacheSchema = z.object(
  byKind((kind) => {
    const data = DATA_SCHEMAS[kind];
    const pending = z.optional(z.object({ data, at: z.number() }));
    return optionalIfInvalid(z.object({ current: data, since: z.number(), pending }));
  }),
) as z.ZodMiniType<WidgetCache>;

const NO_CACHE: WidgetCache = {};

export const widgetSlot = (city: City): Slot<WidgetCache> =>
  cacheSlot<WidgetCache>(`widgets/${cityKey(city)}`, cacheSchema, NO_CACHE);
