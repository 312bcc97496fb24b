/** Whichever maps app the resident has answers this. */
export const directionsLink = (destination: string): string => `geo:0,0?q=${destination}`;
