import { finished, startFreshEachTest } from "@/test/fakes/phone";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";

import {
  permissionRefused,
  setNotification,
} from "@/src/services/notifications/notificationSettings";
import { system } from "@/test/fakes/notifications";

import OnTimeBanner from "./OnTimeBanner";

jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));

const offer = () => screen.queryByRole("button", { name: "Allow on-time reminders" });
const turnBriefing = (on: boolean) => act(() => finished(setNotification("briefing", on)));

startFreshEachTest();

test("only Android offers on-time reminders, and only while something can be delivered", async () => {
  render(<OnTimeBanner />);
  expect(offer()).toBeNull();
  await turnBriefing(true);
  expect(!!offer()).toBe(Platform.OS === "android");
  act(() => permissionRefused.set(true));
  expect(offer()).toBeNull();
  act(() => permissionRefused.set(false));
  await turnBriefing(false);
  expect(offer()).toBeNull();
});

if (Platform.OS === "android") {
  test("the offer opens the system's page, and is gone on return once it is allowed", async () => {
    const listen = jest.spyOn(AppState, "addEventListener");
    render(<OnTimeBanner />);
    await turnBriefing(true);
    fireEvent.press(offer());
    expect(system.alarmSettingsOpened).toBe(1);
    system.allowsExactAlarms = true;
    act(() => listen.mock.calls.at(-1)[1]("active"));
    expect(offer()).toBeNull();
  });
}
