import { useEffect, useRef, useState } from "react";

import { commonText } from "@/constants/strings/common";
import {
  EMPTY_FORM,
  type FormErrors,
  formErrors,
  type Report,
  type ReportForm,
} from "@/src/data/reports/report";
import { showToast } from "@/src/services/app/toast";
import { locate } from "@/src/services/reports/locate";
import { saveForm, saveReport, sendReport } from "@/src/services/reports/reports";
import { reportFormSlot, reportsSlot } from "@/src/storage/personal";

import { useStored } from "./useStored";

export { deleteReport } from "@/src/services/reports/reports";

export type Reports = {
  reports: Report[];
  /** What is left to do for the report last sent. It outlasts the visit to the city's site. */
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

export type ReportFormState = {
  form: ReportForm;
  errors: FormErrors;
  locating: boolean;
  change(changes: Partial<ReportForm>): void;
  fillLocation(): Promise<void>;
  /** Gives what stopped it, if the form is not valid. */
  submit(): FormErrors;
};

export type ReportFormOptions = {
  initial: ReportForm;
  onChange: () => void;
  onSaved: (report: Report) => void;
};

export function useReportForm({ initial, onChange, onSaved }: ReportFormOptions): ReportFormState {
  const [form, setForm] = useState(initial);
  const [errors, setErrors] = useState<FormErrors>({});
  const [locating, setLocating] = useState(false);
  // Refs, so that a slow position or a double tap sees what is true now.
  const latest = useRef(initial);
  /** Submitted and untouched since, so another tap on Submit is the same tap. */
  const submitted = useRef(false);
  /** A position is used only while its request is the current one. */
  const positionRequest = useRef(0);

  function dropPositionRequest(): void {
    positionRequest.current += 1;
    setLocating(false);
  }
  useEffect(() => dropPositionRequest, []);

  function replace(next: ReportForm): void {
    latest.current = next;
    setForm(next);
    void saveForm(next);
  }

  function change(changes: Partial<ReportForm>): void {
    submitted.current = false;
    onChange();
    if ("location" in changes) dropPositionRequest();
    replace({ ...latest.current, ...changes });
    setErrors(({ description, location }) => ({
      description: "description" in changes ? undefined : description,
      location: "location" in changes ? undefined : location,
    }));
  }

  async function fillLocation(): Promise<void> {
    positionRequest.current += 1;
    const request = positionRequest.current;
    setLocating(true);
    const { found, warning } = await locate();
    if (request !== positionRequest.current) return;
    setLocating(false);
    if (found) change(found);
    setErrors((old) => ({ ...old, location: warning }));
  }

  async function saveAndSend(): Promise<void> {
    const report = await saveReport(latest.current).catch(() => undefined);
    if (!report) submitted.current = false;
    if (submitted.current) replace(EMPTY_FORM);
    if (report) onSaved(report);
    else showToast(commonText.notSaved);
  }

  function submit(): FormErrors {
    if (submitted.current) return {};
    const found = formErrors(latest.current);
    setErrors(found);
    if (found.description || found.location) return found;
    submitted.current = true;
    dropPositionRequest();
    void saveAndSend();
    return {};
  }

  return { form, errors, locating, change, fillLocation, submit };
}
