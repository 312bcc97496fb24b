import * as z from "zod/mini";

import { optionalIfInvalid } from "../validation/schemas";

export const ACCENTS = ["us", "gb", "au", "ie", "in", "za"] as const;
export const SPEEDS = [0.75, 1, 1.25, 1.5] as const;
export const PLAYLIST_LENGTHS = [10, 20, 30] as const;

const off = z.catch(z.boolean(), false);
const togglesSchema = z.object({
  briefing: off,
  weatherAlert: off,
  meetings: off,
  newsletter: off,
  events: off,
  trending: off,
  breaking: off,
});

export const ALL_OFF = togglesSchema.parse({});

/** Each setting is declared once, with the default that also replaces a value it cannot read. */
export const settingsSchema = z.object({
  accent: z.catch(z.enum(ACCENTS), "us"),
  speed: z.catch(z.literal(SPEEDS), 1),
  playlistLength: z.catch(z.literal(PLAYLIST_LENGTHS), 20),
  /** Listen plays only each story's opening. */
  inBrief: off,
  notif: z.catch(togglesSchema, ALL_OFF),
  pushToken: optionalIfInvalid(z.string()),
  lastBreakingId: optionalIfInvalid(z.string()),
  /** The 50 stories announced before the last one. */
  earlierBreakingIds: z.catch(z.array(z.string()), []),
  /** When Breaking News was turned on: what was published before is not news. */
  breakingSince: optionalIfInvalid(z.number()),
  theme: z.catch(z.literal("system"), "system"),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Accent = Settings["accent"];
export type Speed = Settings["speed"];
export type NotificationType = keyof Settings["notif"];

export const DEFAULT_SETTINGS = settingsSchema.parse({});
export const NOTIFICATION_TYPES = Object.keys(ALL_OFF) as NotificationType[];
