const SCHEME = "localnews";

/** Paths that widgets and notifications open. `app/navigators.tsx` says where each one leads. */
export const paths = {
  news: "news",
  trending: "news?list=trending",
  listen: "listen",
  player: "player",
  weather: "weather",
  story: (id: string): string => `story/${encodeURIComponent(id)}`,
  event: (id: string): string => `event/${encodeURIComponent(id)}`,
  events: (source: "government" | "community"): string => `events?source=${source}`,
  upcomingEvents: (source: "government" | "community"): string =>
    `events?source=${source}&range=upcoming`,
};

export const appLink = (path: string): string => `${SCHEME}://${path}`;
