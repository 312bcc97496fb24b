export const eventText = {
  ranges: { today: "Today", tomorrow: "Tomorrow", week: "This Week", upcoming: "Upcoming" },
  sources: { government: "Government", community: "Community", school: "School" },
  when: "When",
  source: "Source",
  where: "Where",
  details: "Details",
  untitled: "Untitled event",
  allDay: "All day",
  ended: "Ended",
  startedAt: (time: string): string => `Started ${time}`,
  until: (time: string): string => `Until ${time}`,
  night: (weekday: string): string => `${weekday} night`,
  through: (start: string, end: string): string => `${start} through ${end}`,
  throughNightOf: (weekday: string, date: string): string => `Through ${weekday} night, ${date}`,
  none: "No events in this range",
  notLoaded: "Events could not be loaded",
  notUpdated: (names: string[]): string =>
    `Could not update ${names.join(", ")} – showing saved events`,
  neverLoaded: (names: string[]): string =>
    `Could not load ${names.join(", ")} – ${names.length > 1 ? "their" : "its"} events are missing`,
  unavailable: "This event is no longer listed",
  seeEvents: "See all events",
  website: "Event page",

  remindMe: "Remind Me",
  reminderOff: (when: string): string => `Off. Turn on to be reminded ${when}`,
  reminderOn: (when: string): string => `On. You will be reminded ${when}`,
  reminderElapsed: (when: string): string =>
    `The reminder’s time has passed. Turn on to be reminded ${when}`,
  reminderRefused: "No reminder can be sent until notifications are allowed",
  atStart: (time: string): string => `when it starts, at ${time}`,
  onDayAt: (day: string, time: string): string => `${day} at ${time}`,
  onDate: (date: string): string => `on ${date}`,
  cancelled: "This event is cancelled or postponed",
  started: "This event has already started",
  over: "This event is over",
  allDayTooLate: "Reminders for all-day events come at 8:00, which has passed",
  addToCalendar: "Add to calendar",
  noCalendar: "No calendar app could take this event. Use Remind Me instead.",
  calendarDenied: "Allow calendar access in Settings, or use Remind Me instead.",
};

/** Why a calendar, or one event of it, could not be read. `npm run city` prints these. */
export const calendarProblemText = {
  noStart: "it has no readable start",
  manyOccurrences: (limit: number): string => `it repeats more than ${limit} times in five weeks`,
  endlessRule: "its repeat rule takes too long to follow",
  manyEvents: (limit: number): string => `It has more than ${limit} events in five weeks`,
  noEvents: "The reply has no readable event",
  notGranicus:
    "No title in this feed ends with a date, as a Granicus calendar’s do. Look for the site’s iCalendar link",
};

/** What the Events and Meetings widgets say. */
export const eventWidgetText = {
  noCalendar: "No calendar for this city",
  noneThisWeek: { events: "No events this week", meetings: "No meetings this week" },
  until: (end: string): string => `until ${end}`,
  allDay: "all day",
  midnight: "midnight",
  span: (start: string, end: string): string => `${start} – ${end}`,
  today: (count: number): string => `${count} today`,
  thisWeek: (count: number): string => `${count} this week`,
  by: (count: number, date: string): string => `${count} by ${date}`,
};
