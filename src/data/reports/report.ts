import * as z from "zod/mini";

import { reportText } from "@/constants/strings/reports";

import { withQuery } from "../network/address";
import type { City } from "../city/city";
import { timestampSchema } from "../validation/schemas";

export const CATEGORIES = ["pothole", "graffiti", "trash", "other"] as const;
const DESCRIPTION_LENGTH = { min: 10, max: 1000 };

/** A report as it is being typed. */
export const formSchema = z.object({
  category: z.enum(CATEGORIES),
  description: z.string(),
  location: z.string(),
  /** The part of `location` that "Use current location" wrote. Using it again replaces that part. */
  positionText: z.optional(z.string()),
  lat: z.optional(z.number()),
  lon: z.optional(z.number()),
});

export const reportSchema = z.extend(formSchema, {
  id: z.string(),
  createdAt: timestampSchema,
  status: z.enum(["draft", "handed_off"]),
});

export type ReportForm = z.infer<typeof formSchema>;
export type Report = z.infer<typeof reportSchema>;
export type FormErrors = { description?: string; location?: string };

export const EMPTY_FORM: ReportForm = { category: "pothole", description: "", location: "" };

export function formErrors({ description, location }: ReportForm): FormErrors {
  const { min, max } = DESCRIPTION_LENGTH;
  const { length } = Array.from(description.trim());
  const errors: FormErrors = {};
  if (length < min) errors.description = reportText.tooShort(min);
  if (length > max) errors.description = reportText.tooLong(max, length);
  if (location.trim() === "") errors.location = reportText.needLocation;
  return errors;
}

/** The city's page with what it can be given, and the text to copy if that is not everything. */
export function handOff(
  report: ReportForm,
  { url, prefill = {} }: City["serviceRequests"],
): { url: string; copy?: string } {
  const { description, location } = report;
  const values = { category: reportText.categories[report.category], description, location };
  const fields = ["category", "description", "location"] as const;
  const prefilled = fields.flatMap((field) =>
    prefill[field] ? [[prefill[field], values[field]]] : [],
  );
  return {
    url: prefilled.length > 0 ? withQuery(url, Object.fromEntries(prefilled)) : url,
    copy: prefilled.length < fields.length ? reportText.clipboard(values) : undefined,
  };
}
