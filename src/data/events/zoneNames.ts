import { isIanaZone } from "../time/zone";

const MAX_NAME_LENGTH = 200;

// Each IANA zone, then how Windows and Outlook begin their names for it.
const ALIASES: Record<string, string[]> = {
  UTC: ["utc", "gmt", "z", "coordinated universal time", "tzone://microsoft/utc"],
  "America/New_York": ["eastern", "us eastern", "indiana", "est", "edt"],
  "America/Chicago": ["central", "cst", "cdt"],
  "America/Denver": ["mountain", "mst", "mdt"],
  "America/Los_Angeles": ["pacific", "pst", "pdt"],
  "America/Phoenix": ["us mountain", "arizona"],
  "America/Anchorage": ["alaskan", "alaska"],
  "Pacific/Honolulu": ["hawaiian", "hawaii"],
  "America/Halifax": ["atlantic"],
  "America/St_Johns": ["newfoundland"],
  "America/Regina": ["canada central", "saskatchewan"],
  "America/Guatemala": ["central america"],
  "America/Mexico_City": ["central (mexico)", "guadalajara"],
  "America/Bogota": ["sa pacific", "bogota"],
  "America/La_Paz": ["sa western", "georgetown"],
  "America/Sao_Paulo": ["e. south america", "brasilia"],
  "Europe/London": ["gmt standard time", "dublin", "greenwich mean time : dublin"],
  "Atlantic/Reykjavik": ["greenwich", "monrovia"],
  "Europe/Berlin": ["w. europe", "amsterdam"],
  "Europe/Paris": ["romance", "brussels"],
  "Europe/Budapest": ["central europe", "belgrade"],
  "Europe/Warsaw": ["central european", "sarajevo"],
  "Europe/Helsinki": ["fle", "helsinki", "e. europe"],
  "Europe/Athens": ["gtb", "athens"],
  "Europe/Moscow": ["russian", "moscow"],
  "Africa/Johannesburg": ["south africa", "harare"],
  "Asia/Jerusalem": ["israel", "jerusalem"],
  "Asia/Kolkata": ["india", "chennai"],
  "Asia/Shanghai": ["china", "beijing"],
  "Asia/Singapore": ["singapore", "kuala lumpur"],
  "Asia/Tokyo": ["tokyo", "osaka"],
  "Asia/Seoul": ["korea", "seoul"],
  "Australia/Perth": ["w. australia", "perth"],
  "Australia/Darwin": ["aus central", "darwin"],
  "Australia/Adelaide": ["cen. australia", "adelaide"],
  "Australia/Brisbane": ["e. australia", "brisbane"],
  "Australia/Sydney": ["aus eastern", "canberra"],
  "Australia/Hobart": ["tasmania", "hobart"],
  "Pacific/Auckland": ["new zealand", "auckland"],
};

const zonesByAlias = new Map(
  Object.entries(ALIASES).flatMap(([zone, names]) => names.map((name) => [name, zone] as const)),
);

/** The IANA zone that a calendar means by a `TZID`, if it can be told. */
export function ianaZoneFor(name: string): string | undefined {
  if (name.length > MAX_NAME_LENGTH) return undefined;
  // "(UTC-05:00) Eastern Time (US & Canada)" and "Eastern Standard Time" are both "eastern".
  const bare = name.toLowerCase().replace(/^\((?:utc|gmt)[^)]*\)\s*|,.*$/g, "");
  const stem = bare.replace(/ (?:standard |daylight )?time| \((?!mexico).*| \d+$/g, "");
  const alias = zonesByAlias.get(bare) ?? zonesByAlias.get(stem);
  // Mozilla puts a path before the name.
  const tail = /[A-Za-z]+\/[\w+-]+$/.exec(name)?.[0] ?? "";
  return alias ?? [name, tail].find(isIanaZone);
}
