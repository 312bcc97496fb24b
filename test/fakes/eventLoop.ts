// React Native's event loop, after RuntimeScheduler_Modern.cpp and JavaTimerManager.kt. The booted
// bundles and the benchmark both run on it, each with its own clock.
export type Task = () => unknown;
type Queued = { due: number; expiresAt: number; run: Task };
type Timer = { due: number; repeatMs?: number; run: Task };

export type EventLoop = {
  /** Timers and React's scheduler, to be put on the global object. */
  globals: Record<string, unknown>;
  /** An event or a reply from the native side, which waits for no frame. */
  post(run: Task, delayMs?: number): void;
  /** When something can next run: `Infinity` if nothing ever will. */
  nextDue(): number;
  /** The most urgent task that is due. The caller runs it, and then every promise job. */
  take(): Task | undefined;
};

const FRAME_MS = 1000 / 60;
/** How long a task of each of React's priorities lets newer, more urgent ones go first. */
const PATIENCE_MS: Record<number, number> = { 1: 0, 2: 250, 3: 5000, 4: 10_000, 5: 300_000 };

const frameAfter = (time: number): number =>
  Math.ceil((Math.floor(time / FRAME_MS) + 1) * FRAME_MS);

export function createEventLoop(now: () => number, timersRun = (): boolean => true): EventLoop {
  const queue = new Set<Queued>();
  const timers = new Map<number, Timer>();
  let lastId = 0;

  function enqueue(run: Task, delayMs: number, patienceMs: number): Queued {
    const due = now() + delayMs;
    const task = { due, expiresAt: due + patienceMs, run };
    queue.add(task);
    return task;
  }

  const setTimer =
    (repeats: boolean) =>
    (callback: (...args: unknown[]) => unknown, delayMs = 0, ...args: unknown[]): number => {
      const repeatMs = repeats ? delayMs : undefined;
      const due = frameAfter(now() + delayMs);
      timers.set(++lastId, { due, repeatMs, run: () => callback(...args) });
      return lastId;
    };
  const clearTimer = (id: number): void => void timers.delete(id);

  function fire(id: number, timer: Timer): void {
    if (timer.repeatMs === undefined) timers.delete(id);
    else timer.due = frameAfter(now() + timer.repeatMs);
    timer.run();
  }

  /** A callback that returns a function has more to do, and keeps its place. */
  function scheduleCallback(priority: number, callback: Task): Queued {
    const step = (work: Task) => (): void => {
      const rest = work();
      if (typeof rest !== "function") return;
      task.run = step(rest as Task);
      queue.add(task);
    };
    const task = enqueue(step(callback), 0, PATIENCE_MS[priority]);
    return task;
  }

  const waiting = (): Queued[] => [
    ...queue,
    ...(timersRun() ? [...timers] : []).map(([id, timer]) => ({
      due: timer.due,
      expiresAt: timer.due,
      run: () => fire(id, timer),
    })),
  ];

  return {
    globals: {
      setTimeout: setTimer(false),
      setInterval: setTimer(true),
      requestAnimationFrame: (callback: (time: number) => void) =>
        setTimer(false)(() => callback(now())),
      clearTimeout: clearTimer,
      clearInterval: clearTimer,
      cancelAnimationFrame: clearTimer,
      nativeRuntimeScheduler: {
        unstable_ImmediatePriority: 1,
        unstable_UserBlockingPriority: 2,
        unstable_NormalPriority: 3,
        unstable_LowPriority: 4,
        unstable_IdlePriority: 5,
        unstable_scheduleCallback: scheduleCallback,
        unstable_cancelCallback: (task: Queued) => void queue.delete(task),
        unstable_getCurrentPriorityLevel: () => 3,
        unstable_shouldYield: () => false,
        unstable_requestPaint: () => undefined,
        unstable_now: now,
      },
    },
    post: (run, delayMs = 0) => void enqueue(run, delayMs, 0),
    nextDue: () => Math.min(...waiting().map(({ due }) => due)),
    take() {
      const time = now();
      const [task] = waiting()
        .filter(({ due }) => due <= time)
        .sort((a, b) => a.expiresAt - b.expiresAt);
      queue.delete(task);
      return task?.run;
    },
  };
}
