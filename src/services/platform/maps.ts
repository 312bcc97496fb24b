/** Apple's link opens Maps on an iPhone, and works as a page in any browser. */
export const directionsLink = (destination: string): string =>
  `https://maps.apple.com/?daddr=${destination}`;
