import { startFreshEachTest } from "@/test/fakes/phone";

import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

import { mergeCalendars } from "@/src/data/events/agenda";
import type { CityEvent } from "@/src/data/events/event";
import { calendarsWith, event } from "@/test/fakes/records";

import { city } from "../app/environment";
import { addToCalendar } from "./calendar";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: async () => ({ granted: true }),
}));

const add = (one: CityEvent) =>
  addToCalendar(mergeCalendars(calendarsWith([one]), city.timeZone)[0]);

startFreshEachTest();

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
