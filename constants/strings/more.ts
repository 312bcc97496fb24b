export const moreText = {
  about: "About",
  privacy: "Privacy",
  version: (version: string): string => `Version ${version}`,
  summary: (city: string): string =>
    `Local news, events and services for the residents of ${city}. Free, with no account and no ads.`,
  contactTitle: "Contact us",
  publisher: (newsroom: string, site: string): string =>
    `The stories are published by ${newsroom} (${site}).`,
  contactAddress: (address: string): string => `For questions and corrections: ${address}`,
  writeToUs: "Send an email",
  contactPage: "Open the contact page",
  privacyPolicy: "Read the privacy policy online",
  creditsTitle: "Credits",
  stories: (newsroom: string): string => `Stories by ${newsroom}`,
  calendars: (names: string[]): string => `Events from ${names.join(", ")}`,
  credits: [
    "Weather data by Open-Meteo.com, under CC BY 4.0",
    "Source Serif 4 by Adobe, under the SIL Open Font License",
    "Material Design Icons by Pictogrammers, under the Apache License 2.0",
  ],
  clear: "Clear all data",
  confirmClearTitle: "Clear all data?",
  confirmClear:
    "This removes all saved stories, settings, favourites, reminders and 311 reports from this device. It cannot be undone.",
  cleared: "All data was cleared",
  notCleared: "Not everything could be cleared. Try again.",
  shortcut: { short: "Listen", long: "Listen to the news" },

  statement: (hosts: {
    news: string;
    calendars: string[];
    weather: string;
    requests: string;
  }): { heading: string; text: string }[] => [
    {
      heading: "Nothing is collected",
      text: "There is no account and no analytics, and the app adds no advertising.",
    },
    {
      heading: "What stays on this device",
      text: "Settings, favourites, reminders, reports and which stories you have opened or heard. They are left out of the phone’s backups. Clear all data, under About, removes them.",
    },
    {
      heading: "Stories and events",
      text: `The app asks ${[...new Set([hosts.news, ...hosts.calendars])].join(", ")} for stories and calendars, and loads pictures from the newsroom and its image hosts. Like any website, they see your internet address. They are sent no identifier and no cookies.`,
    },
    {
      heading: "Search",
      text: `The words that you search for in News are sent to ${hosts.news}, if it offers search.`,
    },
    {
      heading: "Weather",
      text: `The forecast comes from Open-Meteo (${hosts.weather}), for the middle of the city. Your own position is never sent for weather.`,
    },
    {
      heading: "311 reports",
      text: `When you submit a report, its category, description and location go to ${hosts.requests}, in the link or by way of your clipboard. Your position is read only when you ask for it.`,
    },
    {
      heading: "Listening and notifications",
      text: "Stories are spoken by a voice installed on this device. Notifications are made on this device too, so no push token leaves it. On Android the app contains Google’s library for push messages, which is not set up and sends nothing.",
    },
    {
      heading: "Links",
      text: "Links, sharing and directions open other apps, which have privacy rules of their own.",
    },
  ],
};

export const onTimeText = {
  message: "Android may deliver reminders up to an hour late.",
  action: "Allow on-time reminders",
};

/** What the system shows when it asks on the app's behalf. */
export const permissionText = {
  location: "Your position fills in the location of a 311 report, when you ask for it.",
  calendar: "Events are added to your calendar when you ask for it.",
  neverAsked:
    "This app never asks for this and does not use it. The access is listed only because a software library in the app is able to request it.",
};
