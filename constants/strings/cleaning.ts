/** The words that the app adds to a story, and what `npm run city` says about its cleaning. */
export const cleaningText = {
  sponsored: (sponsors: string[]): string => {
    if (sponsors.length === 0) return "Sponsored";
    const others = sponsors.slice(0, -1).join(", ");
    return `Sponsored by ${others && `${others} and `}${sponsors[sponsors.length - 1]}`;
  },
  correction: "Correction:",
  lostWords: (title: string, lost: number, total: number): string =>
    `Cleaning removed ${lost} of the ${total} words of "${title}". Compare it with the website`,
};
