export const widgetText = {
  names: {
    latest: "Latest Stories",
    trending: "Trending Articles",
    events: "Community Events",
    meetings: "Government Meetings",
    weather: "Weather",
  },
  shortNames: {
    latest: "Latest",
    trending: "Trending",
    events: "Events",
    meetings: "Meetings",
    weather: "Weather",
  },
  descriptions: {
    latest: "The newest headlines, and a button to hear them.",
    trending: "The stories of the week.",
    events: "What is on in the community and at schools.",
    meetings: "The next public meetings.",
    weather: "The temperature and the hours ahead.",
  },
  masthead: (newsroom: string): string => newsroom.replace(/^The /, ""),
  load: "Open the app to load",
  update: "Open the app to update",
  updated: (when: string): string => `Updated ${when}`,
  noStories: "No stories this week",
  rankThisWeek: (rank: number): string => `No. ${rank} this week`,

  help: {
    title: "Widgets",
    age: (when: string): string => `Data from ${when}`,
    sizes: { small: "Small", medium: "Medium" },
    noData: "No data yet",
    updateRate: "Widgets take new data at most every 30 minutes.",
    add: (name: string): string => `Add ${name}`,
    cannotAdd: "This home screen cannot add widgets from an app. Use the steps above.",
    stepsTitle: "To add a widget",
    steps: {
      ios: [
        "Touch and hold an empty part of the Home Screen.",
        "Tap Edit, then Add Widget (or the + button).",
        "Find this app, choose a widget and a size, and tap Add Widget.",
      ],
      android: [
        "Touch and hold an empty part of the home screen.",
        "Tap Widgets and find this app.",
        "Drag a widget into place. Make it wider for the medium layout.",
      ],
      default: [
        "Install the app on an iPhone or an Android phone.",
        "Touch and hold an empty part of the home screen.",
        "Open the list of widgets and find this app.",
      ],
    },
  },
};
