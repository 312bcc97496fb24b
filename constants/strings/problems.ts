/** Why a source could not be read. `npm run city` prints these for the maintainer. */
export const problemText = {
  unreachable: (cause: string): string => `Could not connect (${cause})`,
  timedOut: (seconds: number): string => `No complete answer within ${seconds} seconds`,
  silent: (seconds: number): string => `Sent nothing for ${seconds} seconds`,
  abandoned: "The request was abandoned",
  askedToWait: (minutes: number): string => `Asked not to be fetched for ${minutes} more minutes`,
  status: (status: number): string => `Answered with HTTP status ${status}`,
  tooLarge: (megabytes: number): string => `The reply is larger than ${megabytes} MB`,
  notFormat: (format: string): string =>
    `The reply is not ${format}; it may be empty, a login page or a bot check`,
  cutOff: "The reply was cut off",
  noStories: "The newsroom listed no stories",
  noReadableStories: "None of the newsroom's stories could be read",
  incomplete: (cause: string): string => `Some stories are left for the next refresh. ${cause}`,
  feedStandsIn: (cause: string): string =>
    `WordPress's API could not be read, so the site's feed was used. It has no lead pictures, sponsors, ranking or search. ${cause}`,
  partFailed: (part: string, cause: string): string => `${part} could not be read. ${cause}`,
  ranking: "The popularity ranking",
  sponsors: "The list of sponsors",
  corrections: "The list of corrections",
  feed: "The site's feed",
  skipped: (name: string, cause: string): string => `Skipped "${name}": ${cause}`,
  unnamed: "an item with no name",
  brokenPost: "it lacks an id, an address or its content",
  emptyStory: "it has no title and no text",
  longStory: (limit: number): string => `its HTML is longer than ${limit} characters`,
  deepStory: (limit: number): string => `its HTML is nested more than ${limit} deep`,
};
