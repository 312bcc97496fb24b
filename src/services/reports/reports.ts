import { randomUUID } from "expo-crypto";

import { reportText } from "@/constants/strings/reports";
import { handOff, type Report, type ReportForm } from "@/src/data/reports/report";
import { toIso } from "@/src/data/time/days";
import { reportFormSlot, reportsSlot } from "@/src/storage/personal";

import { city, database, now } from "../app/environment";
import { copyText, tryOpening } from "../links/externalLinks";
import { toastIfNotSaved } from "../app/toast";

/** Saved as it is typed, so that leaving the screen or the app loses nothing. */
export const saveForm = (form: ReportForm): Promise<void> =>
  toastIfNotSaved(database.open().write(reportFormSlot, form));

/** Opens the city's page for a saved report. Gives the words for what is left to do. */
export async function sendReport(report: Report): Promise<string> {
  const store = database.open();
  const { url, copy } = handOff(report, city.serviceRequests);
  const copied = copy !== undefined && (await copyText(copy));
  if (!(await tryOpening(url))) return reportText.notOpened[report.status];
  await toastIfNotSaved(
    store.update(reportsSlot, (reports) =>
      reports.map((one): Report => (one.id === report.id ? { ...one, status: "handed_off" } : one)),
    ),
  );
  if (copy === undefined) return reportText.carriedOver;
  return copied ? reportText.copied : reportText.notCopied;
}

/** Saves a valid form as a draft. */
export async function saveReport(form: ReportForm): Promise<Report> {
  const report: Report = {
    ...form,
    description: form.description.trim(),
    location: form.location.trim(),
    id: randomUUID(),
    createdAt: toIso(now()),
    status: "draft",
  };
  await database.open().update(reportsSlot, (reports) => [report, ...reports]);
  return report;
}

export const deleteReport = (id: string): Promise<void> =>
  toastIfNotSaved(database.open().update(reportsSlot, (all) => all.filter((one) => one.id !== id)));
