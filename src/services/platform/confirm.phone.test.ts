import { Alert } from "react-native";

import { confirm } from "./confirm";

const QUESTION = { title: "Delete", message: "Delete this report?", action: "Delete" };
const alert = jest.spyOn(Alert, "alert");
const press = (label) => alert.mock.lastCall[2].find(({ text }) => text === label).onPress();

jest.useFakeTimers();
beforeEach(() => alert.mockReset());

test.each([
  ["Delete", true],
  ["Cancel", false],
])("%s answers %s", async (label, agreed) => {
  const answer = confirm(QUESTION);
  jest.advanceTimersByTime(500);
  press(label);
  expect(await answer).toBe(agreed);
  expect(alert).toHaveBeenCalledTimes(1);
});

test("a double tap on the control asks once", async () => {
  const first = confirm(QUESTION);
  expect(await confirm(QUESTION)).toBe(false);
  expect(alert).toHaveBeenCalledTimes(1);
  alert.mock.lastCall[3].onDismiss();
  expect(await first).toBe(false);
});

test("a second tap that lands on the alert's button leaves the question open", async () => {
  const answer = confirm(QUESTION);
  jest.advanceTimersByTime(300);
  press("Delete");
  expect(alert).toHaveBeenCalledTimes(2);
  jest.advanceTimersByTime(2000);
  press("Cancel");
  expect(await answer).toBe(false);
});
