import { favouriteSchema } from "@/src/data/dining/restaurant";
import { reminderSchema } from "@/src/data/events/reminders";
import { EMPTY_FORM, formSchema, reportSchema } from "@/src/data/reports/report";
import { listOfValid } from "@/src/data/validation/schemas";
import { DEFAULT_SETTINGS, settingsSchema } from "@/src/data/settings/settings";

import { personalSlot } from "./database";

export const settingsSlot = personalSlot("settings", settingsSchema, DEFAULT_SETTINGS);
export const favouritesSlot = personalSlot(
  "favourites",
  listOfValid(favouriteSchema),
  [],
  "restaurantId",
);
export const remindersSlot = personalSlot("reminders", listOfValid(reminderSchema), [], "eventId");
export const reportsSlot = personalSlot("reports", listOfValid(reportSchema), [], "id");
export const reportFormSlot = personalSlot("report-form", formSchema, EMPTY_FORM);
