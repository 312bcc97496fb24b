import {
  unstable_NormalPriority,
  unstable_requestPaint,
  unstable_scheduleCallback,
} from "scheduler";

import { yieldToUI } from "./yieldToUI";

const spend = (milliseconds: number) => jest.setSystemTime(Date.now() + milliseconds);

// No test runs the timers, as on Android with the app off screen.
jest.useFakeTimers();
beforeEach(async () => {
  spend(1000);
  await yieldToUI();
});

test("work carries on within its slice, and yields after it", async () => {
  spend(5);
  expect(yieldToUI()).toBeUndefined();
  spend(5);
  await expect(yieldToUI()).resolves.toBeUndefined();
  expect(yieldToUI()).toBeUndefined();
});

test("a clock that was set back ends the slice", async () => {
  spend(-60_000);
  await expect(yieldToUI()).resolves.toBeUndefined();
});

test("a render that is waiting finishes first", async () => {
  const order: string[] = [];
  spend(20);
  const resumed = yieldToUI()?.then(() => order.push("work"));
  unstable_scheduleCallback(unstable_NormalPriority, () => {
    // A render in two parts, with a turn of the event loop between them.
    unstable_requestPaint();
    return () => void order.push("render");
  });
  await resumed;
  expect(order).toEqual(["render", "work"]);
});
