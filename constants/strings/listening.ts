const accents = {
  us: "American",
  gb: "British",
  au: "Australian",
  ie: "Irish",
  in: "Indian",
  za: "South African",
};

export const listenText = {
  listen: "Listen",
  play: "Play",
  pause: "Pause",
  skipBack: "Skip back",
  skipForward: "Skip forward",
  minimise: "Minimise player",
  openPlayer: (title: string, position: string): string => `${title}, ${position}. Open player`,
  position: (place: number, count: number): string => `${place}/${count}`,
  spokenPosition: (place: number, count: number): string => `story ${place} of ${count}`,
  stories: (count: number): string => (count === 1 ? "1 story" : `${count} stories`),
  finished: "Finished",
  nothingPlaying: "Nothing is playing",
  nothingToPlay: "There are no stories to play yet",
  skipped: "That story could not be read aloud, so it was skipped",
  deadEngine: "The voice is not working. Check that text-to-speech has an English voice.",

  settings: "Listening",
  accent: "Accent",
  accents,
  notInstalled: (accent: string): string => `${accent} (not installed)`,
  speed: "Speed",
  times: (speed: number): string => `${speed === 1 ? "1.0" : speed}×`,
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
