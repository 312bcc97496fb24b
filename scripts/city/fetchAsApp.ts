import type { Fetch } from "@/src/data/network/http";
import { USER_AGENT_HEADER } from "@/src/data/network/userAgent";

/** Asks as a phone does, so that a host which would turn residents away turns this away too. */
export const fetchAsApp: Fetch = (url, init) =>
  fetch(url, { ...init, headers: { ...init.headers, ...USER_AGENT_HEADER } });
