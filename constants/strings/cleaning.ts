const listOf = (names: string[]): string =>
  names.length > 1 ? `${names.slice(0, -1).join(", ")} and ${names[names.length - 1]}` : names[0];

/** The words that the app adds to a story, and what `npm run city` says about its cleaning. */
export const cleaningText = {
  sponsored: (sponsors: string[]): string =>
    sponsors.length === 0 ? "Sponsored" : `Sponsored by ${listOf(sponsors)}`,
  underwritten: (funds: string[]): string =>
    `This reporting is underwritten by ${listOf(funds).replace(/\.$/, "")}.`,
  correction: "Correction:",
  lostWords: (title: string, lost: number, total: number): string =>
    `Cleaning removed ${lost} of the ${total} words of "${title}". Compare it with the website`,
};
