import { finished, startFreshEachTest } from "@/test/fakes/phone";

import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { Platform } from "react-native";

import { reportText } from "@/constants/strings/reports";
import { mergeCalendars } from "@/src/data/events/agenda";
import type { CityEvent } from "@/src/data/events/event";
import { formErrors, type ReportForm } from "@/src/data/reports/report";
import { reportsSlot } from "@/src/storage/personal";
import { calendarsWith, event } from "@/test/fakes/records";

import { city, database } from "../app/environment";
import { addToCalendar } from "../platform/calendar";
import { locate, saveReport, sendReport } from "./reports";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));
jest.mock("expo-location", () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const form: ReportForm = {
  category: "pothole",
  description: "A deep hole by the kerb",
  location: "Elm St",
};
const statuses = async () => (await database.open().read(reportsSlot)).map(({ status }) => status);
const add = (one: CityEvent) =>
  addToCalendar(mergeCalendars(calendarsWith([one]), city.timeZone)[0]);

startFreshEachTest();

test("a valid report is saved once, copied, opened and then handed off", async () => {
  expect(formErrors({ ...form, description: "Holes" }).description).toBeDefined();
  const [report] = await Promise.all([saveReport(form), saveReport(form)]);
  expect(await statuses()).toEqual(["draft"]);
  expect(await sendReport(report)).toBe(reportText.copied);
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining(form.description));
  expect(openURL).toHaveBeenCalledWith(city.serviceRequests.url);
  expect(await statuses()).toEqual(["handed_off"]);
});

test("a report stays a draft when the page does not open", async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error("No browser"));
  expect(await sendReport(await saveReport(form))).toBe(reportText.notOpened);
  expect(await statuses()).toEqual(["draft"]);
});

test("location gives coordinates, or falls back to typing when slow or refused", async () => {
  const position = jest.mocked(getCurrentPositionAsync);
  position.mockResolvedValueOnce({ coords: { latitude: 42.5, longitude: -71.25 } } as never);
  expect(await locate()).toMatchObject({ location: "42.50000, -71.25000" });
  position.mockReturnValueOnce(new Promise(() => undefined));
  expect(await finished(locate())).toEqual({ problem: reportText.locationFailed });
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  expect(await locate()).toEqual({ problem: reportText.locationDenied });
});

test("the calendar form gets an hour for an event with no end", async () => {
  await add(event("Fair", "2027-01-07T19:00-05:00"));
  expect(createEventInCalendarAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: "Fair", endDate: new Date("2027-01-07T20:00-05:00") }),
  );
});

test("the calendar form gets one day for an all-day event", async () => {
  await add(
    event("Fair", "2027-01-07", { allDay: true, startAt: "2027-01-07", endAt: "2027-01-08" }),
  );
  const endDate = new Date(
    Platform.OS === "ios" ? "2027-01-07T23:59:59-05:00" : "2027-01-08T00:00-05:00",
  );
  expect(createEventInCalendarAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      allDay: true,
      startDate: new Date("2027-01-07T00:00-05:00"),
      endDate,
    }),
  );
});
