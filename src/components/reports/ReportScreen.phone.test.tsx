import { finished, startFreshEachTest, wait } from "@/test/fakes/phone";

import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { Alert } from "react-native";

import { reportText } from "@/constants/strings/reports";
import { clearAllData } from "@/src/services/app/clearAllData";
import { city, database } from "@/src/services/app/environment";
import { reportFormSlot, reportsSlot } from "@/src/storage/personal";
import { renderScreen } from "@/test/renderScreen";

import ReportScreen from "./ReportScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));
jest.mock("expo-location", () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const DESCRIPTION = "A deep hole by the kerb";
const pass = (milliseconds?: number) => act(() => wait(milliseconds));
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const press = (label: string) => fireEvent.press(screen.getByLabelText(label));
const typedLocation = () => screen.getByLabelText("Location").props.value;
const statuses = async () => (await database.open().read(reportsSlot)).map(({ status }) => status);

function coordsArrive(accuracy: number, delayMs: number) {
  const coords = { latitude: 42.512341, longitude: -71.25, accuracy };
  jest
    .mocked(getCurrentPositionAsync)
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, delayMs, { coords })));
}

function askForPosition(accuracy: number, delayMs = 0) {
  coordsArrive(accuracy, delayMs);
  press(reportText.useLocation);
}

async function submitReport() {
  await renderScreen(ReportScreen);
  type("Description", DESCRIPTION);
  type("Location", "Elm St");
  press("Submit");
}

startFreshEachTest();

test("a description counts its trimmed characters, from 10 to 1,000", async () => {
  await renderScreen(ReportScreen);
  const complaints = ["  123456789  ", "1234567890", "x".repeat(1000), "x".repeat(1001)].map(
    (text) => {
      type("Description", text);
      press("Submit");
      return screen.queryAllByText(/characters/).length;
    },
  );
  expect(complaints).toEqual([1, 0, 0, 1]);
  await pass();
  expect(await statuses()).toEqual([]);
});

test.each([0, 250])("two taps on Submit %i ms apart make one record, and no error", async (gap) => {
  await submitReport();
  expect(screen.getByText(reportText.willCopy)).toBeTruthy();
  if (gap > 0) await pass(gap);
  press("Submit");
  await pass();
  expect(await statuses()).toEqual(["handed_off"]);
  expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringContaining(DESCRIPTION));
  expect(openURL).toHaveBeenLastCalledWith(city.serviceRequests.url);
  expect(screen.queryByText(reportText.needLocation)).toBeNull();
  expect(typedLocation()).toBe("");
  expect(screen.getByText(reportText.copied)).toBeTruthy();
});

test("a report stays a draft when the page does not open", async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error("No browser"));
  await submitReport();
  await pass();
  expect(await statuses()).toEqual(["draft"]);
  expect(screen.getByText(reportText.notOpened.draft)).toBeTruthy();
  press(reportText.sendAgain);
  await pass();
  expect(await statuses()).toEqual(["handed_off"]);
  expect(screen.queryByText(reportText.notOpened.draft)).toBeNull();
});

test("a report that was handed off is not called a draft when the page does not open again", async () => {
  await submitReport();
  await pass();
  jest.mocked(openURL).mockRejectedValueOnce(new Error("No browser"));
  press(reportText.sendAgain);
  await pass();
  expect(screen.getByText(/could not be opened/)).toBeTruthy();
  expect(screen.queryByText(/draft/i)).toBeNull();
  expect(await statuses()).toEqual(["handed_off"]);
});

test("what is left to do is still told on return from the city's site, until the next report", async () => {
  await submitReport();
  await pass(60_000);
  expect(screen.getByText(reportText.copied)).toBeTruthy();
  type("Description", "A");
  expect(screen.queryByText(reportText.copied)).toBeNull();
  await pass();
});

test("a report is deleted only once that is confirmed", async () => {
  const alert = jest.spyOn(Alert, "alert").mockImplementation();
  await submitReport();
  await pass();
  press("Delete Pothole report");
  await pass(1000);
  expect(await statuses()).toHaveLength(1);
  alert.mock.calls[0][2]?.find(({ text }) => text === "Delete")?.onPress?.();
  await pass();
  expect(await statuses()).toEqual([]);
  expect(screen.queryByText(reportText.copied)).toBeNull();
});

test("a position has only the digits that it can vouch for", async () => {
  await renderScreen(ReportScreen);
  askForPosition(5000);
  await pass();
  expect(typedLocation()).toBe("Within about 3.2 mi of 42.51, -71.25");
  expect(screen.getByText(reportText.locationRough)).toBeTruthy();
  askForPosition(10);
  await pass();
  expect(typedLocation()).toBe("42.51234, -71.25000");
  expect(screen.queryByText(reportText.locationRough)).toBeNull();
});

test.each([
  [10, "Elm St (42.51234, -71.25000)"],
  [3200, "Elm St (Within about 2 mi of 42.51, -71.25)"],
])("a position good to %i m is added to a typed place, once", async (accuracy, both) => {
  await renderScreen(ReportScreen);
  type("Location", "Elm St ");
  askForPosition(500);
  await pass();
  screen.unmount();
  await renderScreen(ReportScreen);
  askForPosition(accuracy);
  await pass();
  expect(typedLocation()).toBe(both);
  expect(screen.queryByText(reportText.locationRough)).toBeNull();
});

describe("Submit while locating", () => {
  async function submitWhileLocating({ place = "", accuracy = 10, delayMs = 5000 } = {}) {
    await renderScreen(ReportScreen);
    type("Description", DESCRIPTION);
    type("Location", place);
    askForPosition(accuracy, delayMs);
    press("Submit");
    await pass(1000);
    press("Submit");
    expect(screen.queryByText(reportText.needLocation)).toBeNull();
    expect(screen.getByText(reportText.waitingForLocation)).toBeTruthy();
    expect(await statuses()).toEqual([]);
  }
  const locations = async () =>
    (await database.open().read(reportsSlot)).map(({ location }) => location);

  test.each([
    [{}, "42.51234, -71.25000"],
    [{ place: "Elm St" }, "Elm St (42.51234, -71.25000)"],
    [{ place: "Elm St", delayMs: 60_000 }, "Elm St"],
  ])("waits, and with %j sends %s", async (options, location) => {
    await submitWhileLocating(options);
    await pass(16_000);
    expect([await locations(), await statuses()]).toEqual([[location], ["handed_off"]]);
    expect(screen.queryByText(reportText.waitingForLocation)).toBeNull();
    expect(screen.queryByText(reportText.locationFailed)).toBeNull();
  });

  test.each([
    [{ delayMs: 60_000 }, reportText.locationFailed],
    [{ accuracy: 5000 }, reportText.locationRough],
  ])("with %j and no typed place stops, and says why", async (options, warning) => {
    await submitWhileLocating(options);
    await pass(16_000);
    expect(screen.getByText(warning)).toBeTruthy();
    expect(await statuses()).toEqual([]);
  });

  test("goes on waiting when the position is asked for again", async () => {
    await submitWhileLocating();
    coordsArrive(10, 1000);
    press(reportText.locating);
    await pass(16_000);
    expect(await statuses()).toEqual(["handed_off"]);
  });

  test.each([
    ["edits the description", () => type("Description", `${DESCRIPTION}, and`)],
    ["types a place", () => type("Location", "Oak")],
    ["leaves", () => screen.unmount()],
  ])("sends nothing if the resident %s meanwhile", async (_what, interrupt) => {
    await submitWhileLocating();
    interrupt();
    await pass(16_000);
    expect(await statuses()).toEqual([]);
  });

  test("names a short description at once, and sends nothing", async () => {
    await renderScreen(ReportScreen);
    askForPosition(10, 5000);
    press("Submit");
    expect(screen.getByText(/at least 10 characters/)).toBeTruthy();
    expect(screen.queryByText(reportText.needLocation)).toBeNull();
    await pass(6000);
    expect([typedLocation(), await statuses()]).toEqual(["42.51234, -71.25000", []]);
  });
});

test("a slow or refused position falls back to typing", async () => {
  await renderScreen(ReportScreen);
  askForPosition(10, 60_000);
  await pass(16_000);
  expect(screen.getByText(reportText.locationFailed)).toBeTruthy();
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  press(reportText.useLocation);
  await pass();
  expect(screen.getByText(reportText.locationDenied)).toBeTruthy();
});

test.each(["stays", "leaves and returns"])(
  "a late position never overwrites what is typed by a resident who %s",
  async (visit) => {
    await renderScreen(ReportScreen);
    askForPosition(10, 8000);
    if (visit !== "stays") {
      screen.unmount();
      await renderScreen(ReportScreen);
    }
    type("Location", "Oak St");
    await pass(9000);
    expect(typedLocation()).toBe("Oak St");
    expect(await database.open().read(reportFormSlot)).toMatchObject({ location: "Oak St" });
  },
);

test("a late position writes nothing after Clear all data", async () => {
  await renderScreen(ReportScreen);
  type("Description", DESCRIPTION);
  askForPosition(10, 8000);
  screen.unmount();
  await finished(clearAllData());
  await wait(9000);
  expect(await database.open().keys()).not.toContain(reportFormSlot.key);
});
