import { useEffect, useRef, useState } from "react";

import { commonText } from "@/constants/strings/common";
import { reportText } from "@/constants/strings/reports";
import { isPrecise, typedPlaceOf, withPosition } from "@/src/data/reports/position";
import {
  EMPTY_FORM,
  type FormErrors,
  formErrors,
  type Report,
  type ReportForm,
} from "@/src/data/reports/report";
import { city } from "@/src/services/app/environment";
import { showToast } from "@/src/services/app/toast";
import { locate } from "@/src/services/reports/locate";
import { saveForm, saveReport, sendReport } from "@/src/services/reports/reports";
import { reportFormSlot, reportsSlot } from "@/src/storage/personal";

import { useStored } from "./useStored";

export { deleteReport } from "@/src/services/reports/reports";

export type Reports = {
  reports: Report[];
  /** What is left to do for the report last sent. It still shows on return from the city's site. */
  nextStep?: string;
  send(report: Report): Promise<void>;
  dismissNextStep(): void;
};

export function useReports(): Reports {
  const reports = useStored(reportsSlot) ?? [];
  const [sent, setSent] = useState<{ id: string; nextStep: string }>();
  return {
    reports,
    nextStep: reports.some(({ id }) => id === sent?.id) ? sent?.nextStep : undefined,
    send: async (report) => setSent({ id: report.id, nextStep: await sendReport(report) }),
    dismissNextStep: () => setSent(undefined),
  };
}

/** What was last typed; `undefined` until storage has been read. */
export const useSavedForm = (): ReportForm | undefined => useStored(reportFormSlot);

/** "waiting": Submit was pressed while locating. "submitted" lasts until the next edit. */
type FormStage = "editing" | "locating" | "waiting" | "submitted";

export type ReportFormState = {
  form: ReportForm;
  errors: FormErrors;
  stage: FormStage;
  change(changes: Partial<ReportForm>): void;
  addPosition(): Promise<void>;
  /** Gives what stopped it, if the form is not valid. */
  submit(): FormErrors;
};

export type ReportFormOptions = {
  initial: ReportForm;
  onChange: () => void;
  onSaved: (report: Report) => void;
};

export function useReportForm({ initial, onChange, onSaved }: ReportFormOptions): ReportFormState {
  const [state, setState] = useState({ form: initial, stage: "editing" as FormStage });
  const [errors, setErrors] = useState<FormErrors>({});
  /** A copy of the state, so that a slow position or a double tap never sees a stale one. */
  const latest = useRef(state);
  /** Counts requests for a position. Only the answer to the last one is used. */
  const positionRequest = useRef(0);

  function cancelLocating(): void {
    positionRequest.current += 1;
  }
  useEffect(() => cancelLocating, []);

  function update(stage: FormStage, form = latest.current.form): void {
    if (form !== latest.current.form) void saveForm(form);
    latest.current = { form, stage };
    setState(latest.current);
  }

  function change(changes: Partial<ReportForm>): void {
    const { form, stage } = latest.current;
    onChange();
    // A position that arrived while the resident types a place would land under their cursor.
    if ("location" in changes) cancelLocating();
    const isLocating = (stage === "locating" || stage === "waiting") && !("location" in changes);
    update(isLocating ? "locating" : "editing", { ...form, ...changes });
    setErrors(({ description, location }) => ({
      description: "description" in changes ? undefined : description,
      location: "location" in changes ? undefined : location,
    }));
  }

  async function saveAndSend(): Promise<void> {
    const report = await saveReport(latest.current.form).catch(() => undefined);
    if (latest.current.stage === "submitted") {
      if (report) update("submitted", EMPTY_FORM);
      else update("editing");
    }
    if (report) onSaved(report);
    else showToast(commonText.notSaved);
  }

  function submit(): FormErrors {
    const { form, stage } = latest.current;
    if (stage === "submitted" || stage === "waiting") return {};
    const found = formErrors(form);
    if (stage === "locating") found.location = undefined;
    setErrors(found);
    if (found.description || found.location) return found;
    update(stage === "locating" ? "waiting" : "submitted");
    if (stage !== "locating") void saveAndSend();
    return {};
  }

  async function addPosition(): Promise<void> {
    cancelLocating();
    const request = positionRequest.current;
    if (latest.current.stage !== "waiting") update("locating");
    const { position, problem } = await locate();
    if (request !== positionRequest.current) return;
    const { form, stage } = latest.current;
    if (position) change(withPosition(form, position, city.units));
    else update("editing");
    const needsPlace = typedPlaceOf(form) === "" && !(position && isPrecise(position));
    if (stage === "waiting" && !needsPlace) return void submit();
    const location = problem ?? (needsPlace ? reportText.locationRough : undefined);
    setErrors((old) => ({ ...old, location }));
  }

  return { ...state, errors, change, addPosition, submit };
}
