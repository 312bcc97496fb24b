import { randomUUID } from "expo-crypto";
import * as Location from "expo-location";

import { reportText } from "@/constants/strings/reports";
import { withTimeout } from "@/src/data/time/withTimeout";
import { EMPTY_FORM, handOff, type Report, type ReportForm } from "@/src/data/reports/report";
import { toIso } from "@/src/data/time/days";
import { reportFormSlot, reportsSlot } from "@/src/storage/personal";

import { city, database, now } from "../app/environment";
import { copyText, tryOpening } from "../links/externalLinks";
import { reportFailure } from "../app/toast";

const LOCATION_WAIT_MS = 15_000;

/** Saved as it is typed, so that leaving the screen or the app loses nothing. */
export const keepForm = (form: ReportForm): Promise<void> =>
  reportFailure(database.open().write(reportFormSlot, form));

/** Opens the city's page for a saved report. Gives what to tell the resident. */
export async function sendReport(report: Report): Promise<string> {
  const store = database.open();
  const { url, copy } = handOff(report, city.serviceRequests);
  const copied = copy !== undefined && (await copyText(copy));
  if (!(await tryOpening(url))) return reportText.notOpened;
  await reportFailure(
    store.update(reportsSlot, (reports) =>
      reports.map((one): Report => (one.id === report.id ? { ...one, status: "handed_off" } : one)),
    ),
  );
  if (copy === undefined) return reportText.carriedOver;
  return copied ? reportText.copied : reportText.notCopied;
}

async function addDraft(form: ReportForm): Promise<Report> {
  const report: Report = {
    ...form,
    description: form.description.trim(),
    location: form.location.trim(),
    id: randomUUID(),
    createdAt: toIso(now()),
    status: "draft",
  };
  await database.open().update(reportsSlot, (reports) => [report, ...reports]);
  await keepForm(EMPTY_FORM);
  return report;
}

let saving: Promise<Report> | undefined;

/** Saves a valid form as a draft, once for a double tap. If it rejects, the form is kept. */
export const saveReport = (form: ReportForm): Promise<Report> =>
  (saving ??= addDraft(form).finally(() => (saving = undefined)));

export const deleteReport = (id: string): Promise<void> =>
  reportFailure(database.open().update(reportsSlot, (all) => all.filter((one) => one.id !== id)));

export type Located = { location: string; lat: number; lon: number } | { problem: string };

/** Coordinates only: turning them into an address would send them to a geocoding service. */
export async function locate(): Promise<Located> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { problem: reportText.locationDenied };
    const accuracy = Location.Accuracy.High;
    const position = await withTimeout(
      LOCATION_WAIT_MS,
      Location.getCurrentPositionAsync({ accuracy }),
    );
    if (!position) return { problem: reportText.locationFailed };
    const { latitude: lat, longitude: lon } = position.coords;
    return { lat, lon, location: `${lat.toFixed(5)}, ${lon.toFixed(5)}` };
  } catch {
    return { problem: reportText.locationFailed };
  }
}
