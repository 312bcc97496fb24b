import { version } from "@/package.json";

/** Android's default, "okhttp", is on common blocklists, as are "bot", "reader" and "fetcher". */
export const USER_AGENT_HEADER = { "User-Agent": `LocalNewsCity/${version}` };
