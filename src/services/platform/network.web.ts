import type { Fetch } from "@/src/data/network/http";

export const serverOrigin = window.location.origin;

export const PICTURE_HEADERS = undefined;

/** With no headers of our own: a browser would first ask leave to send them, and sources refuse. */
export const fetchUncached: Fetch = (url, init) =>
  fetch(url, { ...init, headers: undefined, cache: "no-store" });
