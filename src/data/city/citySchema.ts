// Checked when the app is built. The app imports only its types, so full zod stays out of the bundle.
import * as z from "zod";

import { EVENT_SOURCES } from "../events/event";
import { hasLineBreak } from "../network/address";
import { isIanaZone } from "../time/zone";

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** The address as the app will use it, or nothing if a phone would refuse it. */
function sourceAddress(written: string): string | undefined {
  if (/^\/(?!\/)/.test(written)) return written;
  const whole = written.replace(/^webcals?:/i, "https:");
  if (!/^https?:\/\//i.test(whole) || !URL.canParse(whole)) return undefined;
  const { protocol, hostname, href } = new URL(whole);
  if (protocol === "http:" && !LOOPBACK.test(hostname)) return undefined;
  return whole.endsWith("/") ? href : href.replace(/\/$/, "");
}

const text = z.string().trim().min(1, "must not be empty");

const oneLine = text.refine((written) => !hasLineBreak(written), "must be on one line");

const address = oneLine.transform((written, context) => {
  const found = sourceAddress(written);
  if (!found) context.addIssue(`"${written}" must be an address that starts with https://`);
  return found ?? z.NEVER;
});

const host = text
  .toLowerCase()
  .regex(/^[a-z0-9-]+(\.[a-z0-9-]+)+$/, "must be a host name alone, such as cdn.example.org");

const contact = text.refine(
  (written) => z.email().safeParse(written).success || /^https:\/\/\S+$/i.test(written),
  "must be an e-mail address, or a page that starts with https://",
);

const distinct = (names: string[]): boolean =>
  new Set(names.map((name) => name.toLowerCase())).size === names.length;

/** Strict, so that a misspelt optional field is named rather than ignored. */
export const citySchema = z.strictObject({
  name: text,
  appId: text
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, "must look like org.example.news")
    .optional(),
  fictional: z.boolean().default(false),
  contact: contact.optional(),
  privacyUrl: address.optional(),
  timeZone: text.refine(isIanaZone, "must be an IANA zone, such as America/New_York"),
  units: z.enum(["us", "metric"]),
  position: z.strictObject({
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
  }),
  villages: z.array(text).refine(distinct, "lists a village twice"),
  /** Local names, respelt for the voice alone. */
  pronunciations: z.record(text, text).default({}),
  newsroom: z.strictObject({
    name: text,
    kind: z.enum(["wordpress", "feed"]),
    url: address,
    imageHosts: z.array(host).default([]),
    removeClasses: z.array(text).default([]),
    /** Categories that mean a paid story, beyond the usual names. */
    sponsoredCategories: z.array(text).default([]),
    newsletterUrl: address.optional(),
  }),
  calendars: z
    .array(
      z.strictObject({
        name: text,
        kind: z.enum(["ical", "granicus"]),
        source: z.enum(EVENT_SOURCES),
        url: address,
      }),
    )
    .refine(
      (all) => distinct(all.map(({ url, source }) => url + source)),
      "lists a calendar twice",
    ),
  weatherUrl: address.default("https://api.open-meteo.com/v1/forecast"),
  serviceRequests: z.strictObject({
    url: address,
    /** The page's own names for the parameters that it can be given. */
    prefill: z
      .strictObject({ category: text, description: text, location: text })
      .partial()
      .optional(),
  }),
});
