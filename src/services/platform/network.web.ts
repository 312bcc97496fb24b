import type { Fetch } from "@/src/data/network/http";

export const serverOrigin = window.location.origin;

export const PICTURE_HEADERS = undefined;

/** Sends no custom headers: they would trigger a CORS preflight, which sources refuse. */
export const fetchUncached: Fetch = (url, init) =>
  fetch(url, { ...init, headers: undefined, cache: "no-store" });
