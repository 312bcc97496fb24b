import { DAY_MS, type Day, MINUTE_MS } from "../time/days";
import { type IcalLine, parseWall, textOfLine } from "./icalLines";
import { fixedZone, namedZone, parseOffset, type Zone, zoneFinder } from "./icalZones";
import { ianaZoneFor } from "./zoneNames";

const UTC = fixedZone(0);

/** A clock reading and where it was taken. A plain date has `allDay` set. */
export type IcalTime = { wall: number; zone: Zone; allDay: boolean };

/** `floating` is the zone of a time that names none. */
export type TimeReader = (line: IcalLine | undefined, floating?: Zone) => IcalTime | undefined;

export const momentOf = ({ wall, zone }: IcalTime): number => zone.fromWall(wall);

/** The date that a time stands for in an all-day series kept in `seriesZone`. */
export function dateOf(time: IcalTime, seriesZone = time.zone): Day {
  const day = Math.floor(time.wall / DAY_MS);
  const timeOfDayMs = time.wall - day * DAY_MS;
  // Midnight or 23:59 UTC stands for that date. Any other UTC time is a local time that the
  // calendar converted, so it is converted back.
  const isConverted = time.zone === UTC && timeOfDayMs > 0 && timeOfDayMs < DAY_MS - MINUTE_MS;
  return isConverted ? Math.floor(seriesZone.toWall(time.wall) / DAY_MS) : day;
}

export function timeReader(calendar: string, cityZone: string): TimeReader {
  const fileZone = namedZone(ianaZoneFor(textOfLine(calendar, "X-WR-TIMEZONE")) ?? cityZone);
  const findZone = zoneFinder(calendar);
  const zones = new Map<string, Zone | undefined>();

  function zoneOf(parameters: string): Zone | undefined {
    if (!zones.has(parameters)) {
      const id = /TZID=(?:"([^"]*)"|([^;]*))/i.exec(parameters)?.slice(1).join("");
      zones.set(parameters, id ? findZone(id) : undefined);
    }
    return zones.get(parameters);
  }

  return (line, floating = fileZone) => {
    const parsed = line && parseWall(line.value);
    if (!parsed) return undefined;
    const { wall, allDay, suffix } = parsed;
    if (!suffix) return { wall, allDay, zone: zoneOf(line.parameters) ?? floating };
    const offset = suffix === "Z" ? 0 : parseOffset(suffix);
    return { wall, allDay, zone: offset ? fixedZone(offset) : UTC };
  };
}

/** Whether any of the times names an occurrence of the series that begins at `start`. */
export function occurrenceMatcher(
  times: IcalTime[],
  start: IcalTime,
): (occurrence: IcalTime) => boolean {
  // Exchange names an all-day occurrence by a midnight; others name a timed one by its date.
  const isDate = ({ allDay }: IcalTime): boolean => allDay || start.allDay;
  const dates = new Set(times.filter(isDate).map((time) => dateOf(time, start.zone)));
  const moments = new Set(times.filter((time) => !isDate(time)).map(momentOf));
  return (occurrence) =>
    dates.has(Math.floor(occurrence.wall / DAY_MS)) ||
    (moments.size > 0 && moments.has(momentOf(occurrence)));
}
