/** Why a source could not be read. `npm run city` prints these for the maintainer. */
export const problemText = {
  unreachable: (cause: string): string => `Could not connect (${cause})`,
  timedOut: (seconds: number): string => `No complete answer within ${seconds} seconds`,
  status: (status: number): string => `Answered with HTTP status ${status}`,
  tooLarge: (megabytes: number): string => `The reply is larger than ${megabytes} MB`,
  notFormat: (format: string): string =>
    `The reply is not ${format}; it may be empty, a login page or a bot check`,
  cutOff: "The reply was cut off",
  noStories: "The newsroom listed no stories",
  ranking: (cause: string): string => `The popularity ranking could not be read. ${cause}`,
  skipped: (name: string, cause: string): string => `Skipped "${name}": ${cause}`,
  unnamed: "an item with no name",
  brokenPost: "it lacks an id, an address or its content",
  emptyStory: "it has no title and no text",
  longStory: (limit: number): string => `its HTML is longer than ${limit} characters`,
  deepStory: (limit: number): string => `its HTML is nested more than ${limit} deep`,
  noStart: "it has no readable start",
  manyOccurrences: (limit: number): string => `it repeats more than ${limit} times in five weeks`,
  endlessRule: "its repeat rule takes too long to follow",
  manyEvents: (limit: number): string => `It has more than ${limit} events in five weeks`,
  emptyCalendar: "The reply is empty, though coming events are saved",
};
