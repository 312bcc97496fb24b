export const WIDGET_KINDS = ["latest", "trending", "events", "meetings", "weather"] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

/** What each widget is called in the native projects. Placed widgets are tied to these names. */
export const NATIVE_NAMES: Record<WidgetKind, string> = {
  latest: "LatestStories",
  trending: "TrendingArticles",
  events: "CommunityEvents",
  meetings: "GovernmentMeetings",
  weather: "CityWeather",
};

export const byKind = <T>(make: (kind: WidgetKind) => T): Record<WidgetKind, T> =>
  Object.fromEntries(WIDGET_KINDS.map((kind) => [kind, make(kind)])) as Record<WidgetKind, T>;
