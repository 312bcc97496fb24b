const accents = {
  us: "American",
  gb: "British",
  au: "Australian",
  ie: "Irish",
  in: "Indian",
  za: "South African",
};

/** What the voice says around the stories. */
export const cueText = {
  next: "Next.",
  nextFrom: (day: string): string => `Next, from ${day}.`,
  moreOnWebsite: "There is more on the website.",
  end: "That's all the news.",
  moreStories: (count: number): string =>
    count === 1 ? "There is 1 more story." : `There are ${count} more stories.`,
  nothingNew: "Nothing new. Here is the latest again.",
  somethingNew: "Here is what's new.",
};

export const listenText = {
  listen: "Listen",
  play: "Play",
  pause: "Pause",
  skipBack: "Skip back",
  skipForward: "Skip forward",
  minimise: "Minimise player",
  openPlayer: (title: string, position: string): string =>
    position ? `${title}, ${position}. Open player` : `${title} Open player`,
  position: (place: number, count: number): string => `${place}/${count}`,
  spokenPosition: (place: number, count: number): string => `story ${place} of ${count}`,
  stories: (count: number): string => (count === 1 ? "1 story" : `${count} stories`),
  unheard: (count: number): string => `${count} unheard`,
  storiesInBrief: (count: number): string => `${count} in brief`,
  allHeard: "All heard · play again",
  resume: "Resume",
  start: "Start",
  storiesLeft: (count: number): string => `${count} left`,
  minutes: (count: number): string => `${count} min`,
  minutesLeft: (count: number): string => `${count} min left`,
  nextStory: (title: string): string => `Next: ${title}`,
  lastStory: "Last story",
  readStory: "Read this story",
  slider: "Place in the story",
  sliderValue: (sentence: number, count: number): string =>
    sentence === 0 ? "Title" : `Sentence ${sentence} of ${count}`,
  checking: "Checking for new stories…",
  finished: "Finished",
  nothingPlaying: "Nothing is playing",
  nothingToPlay: "There are no stories to play yet",
  skipped: "That story could not be read aloud, so it was skipped",
  problems: {
    voice: "The voice is not working. Check your text-to-speech settings.",
    text: "This story is not saved, and could not be loaded.",
    tap: "Your browser needs a tap before it can speak.",
  },

  settings: "Listening",
  accent: "Accent",
  accents,
  notInstalled: (accent: string): string => `${accent} (not installed)`,
  speed: "Speed",
  times: (speed: number): string => `${speed === 1 ? "1.0" : speed}×`,
  storyLength: "Stories",
  inFull: "In full",
  inBrief: "In brief",
  choices: "Accent, speed and stories",
  playlistLength: "Playlist length",
  preview: "Preview voice",
  previewWords: (city: string): string => `This is how the news from ${city} will sound.`,
  installVoice: {
    ios: "The default English voice stands in for a missing accent. To add one, open Settings, Accessibility, Spoken Content, Voices.",
    android:
      "The default English voice stands in for a missing accent. To add one, open Settings, Accessibility, Text-to-speech output, then the engine’s settings.",
    default:
      "The default English voice stands in for a missing accent. To add one, open your system’s speech settings.",
  },
};
