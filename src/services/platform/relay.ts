import type { City } from "@/src/data/city/city";

/** A phone asks every source directly. */
export const requestAddress = (_city: City, url: string): string => url;
