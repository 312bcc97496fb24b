import { Platform, TurboModuleRegistry } from "react-native";

import type { Fetch } from "@/src/data/network/http";
import { USER_AGENT_HEADER } from "@/src/data/network/userAgent";

type SourceCode = { getConstants(): { scriptURL?: string } };

const script = TurboModuleRegistry.get<SourceCode>("SourceCode")?.getConstants().scriptURL;

/** The development server that this bundle came from. A release build has none to reach. */
export const serverOrigin = script?.match(/^https?:\/\/[^/]+/)?.[0] ?? "http://localhost:8081";

/** For expo-image. On iOS it would send stored cookies unless that header is given. */
export const PICTURE_HEADERS = Platform.select<Record<string, string>>({
  ios: { ...USER_AGENT_HEADER, Cookie: "" },
  android: USER_AGENT_HEADER,
});

/**
 * Expo's `fetch` ignores the `cache` option and keeps replies in the system's HTTP cache, where a
 * host's `max-age` can hold last week's news. Only this header gets past it.
 */
export const fetchUncached: Fetch = (url, init) =>
  fetch(url, {
    ...init,
    headers: { ...init.headers, ...USER_AGENT_HEADER, "Cache-Control": "no-cache, no-store" },
  });
