const PRECIPITATION = { rain: "Rain", snow: "Snow", freezing: "Freezing rain" };
type Precipitation = keyof typeof PRECIPITATION;

const counted = (count: number, thing: string): string =>
  `${count === 0 ? "No" : count} ${thing}${count === 1 ? "" : "s"}`;

const listed = (lead: string, titles: string[]): string =>
  titles.length > 0 ? `${lead}: ${titles.join(" · ")}` : lead;

export const notificationText = {
  title: "Notifications",
  names: {
    briefing: "Morning Briefing",
    weatherAlert: "Weather Alerts",
    meetings: "Government Meetings",
    newsletter: "Newsletter Reminder",
    events: "Community Events",
    trending: "Trending Articles",
    breaking: "Breaking News",
    reminder: "Event reminders",
  },
  about: {
    briefing: "The forecast, top headline and event count",
    weatherAlert: "Only when rain or snow is likely the next day",
    meetings: "The week’s city meetings",
    newsletter: "The weekly roundup",
    events: "What is on at the weekend",
    trending: "The stories of the week",
    breaking: "New stories, found in the background. Alerts may come late.",
  },
  daily: (time: string): string => `Daily at ${time}`,
  weekly: (weekday: string, time: string): string => `${weekday}s at ${time}`,
  next: (when: string): string => `Next: ${when}`,
  noneDue: "None due",
  checkingForecast: "Checking the forecast…",
  noForecast: "No forecast yet – connect to load one",
  denied: "Notifications are turned off for this app.",
  openSettings: "Open settings",
  browserSettings: "Allow notifications in this site’s browser settings.",
  phonesOnly: "Only phones deliver notifications. A browser keeps and shows the plan.",
  planned: "Planned",

  goodMorning: "Good morning",
  today: (weather: string): string => `Today: ${weather}`,
  chance: (chance: string, kind: Precipitation): string =>
    `${chance} ${PRECIPITATION[kind].toLowerCase()}`,
  eventsToday: (count: number): string => `${counted(count, "event")} today`,
  tomorrow: (kind: Precipitation, weather: string): string =>
    `${PRECIPITATION[kind]} is expected tomorrow${weather && `: ${weather}`}`,
  meetings: (count: number, titles: string[]): string =>
    listed(`${counted(count, "meeting")} this week`, titles),
  meetingsInGeneral: "See this week’s city meetings",
  newsletter: (newsroom: string): string => `Catch up on the week with ${newsroom}`,
  weekend: (count: number, titles: string[]): string =>
    listed(`${counted(count, "event")} this weekend`, titles),
  weekendInGeneral: "See what is on this weekend",
  mostRead: (title: string): string => `Most read this week: ${title}`,
  recent: (title: string): string => `Recent this week: ${title}`,
  trendingInGeneral: "Catch up on this week’s stories",
  startsAt: (time: string): string => `Starts at ${time}`,
  allDay: "All day",
};
