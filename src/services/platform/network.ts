import { TurboModuleRegistry } from "react-native";

type SourceCode = { getConstants(): { scriptURL?: string } };

const script = TurboModuleRegistry.get<SourceCode>("SourceCode")?.getConstants().scriptURL;

/** The development server that this bundle came from. A release build has none to reach. */
export const serverOrigin = script?.match(/^https?:\/\/[^/]+/)?.[0] ?? "http://localhost:8081";

/** A phone may send `If-None-Match`, which a browser's CORS check would refuse. */
export const conditionalRequests = true;
