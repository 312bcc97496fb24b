import { isPausable } from "./playback";
import type { Playlist } from "./playlist";
import type { RemoteCommands } from "./types";

/** iOS reports a call twice, as a stopped output and as an interruption, in either order. */
const SAME_EVENT_MS = 1000;

type Buttons = Pick<RemoteCommands, "play" | "toggle"> & { listenToLatest(): unknown };

/** Buttons and interruptions. Speech resumes only if an interruption is what paused it. */
export function remoteCommands(
  playlist: Playlist,
  { play, toggle, listenToLatest }: Buttons,
  now: () => number,
): RemoteCommands {
  const { playback, next, previous } = playlist;
  let stoppedAt = -Infinity;
  let interruptedAt: number | undefined;
  let wasWaiting = false;

  function forgetInterruption(): void {
    stoppedAt = -Infinity;
    interruptedAt = undefined;
  }

  playback.subscribe(() => {
    const { state } = playback.get();
    if (state === "paused") return;
    forgetInterruption();
    wasWaiting = state === "waiting";
  });

  return {
    play,
    toggle,
    next,
    previous,

    pause() {
      playlist.pause();
      forgetInterruption();
    },

    stop() {
      playlist.stop();
      forgetInterruption();
    },

    interrupted() {
      const lastPaused = Math.max(stoppedAt, interruptedAt ?? -Infinity);
      const pausedByThis = isPausable(playback.get()) || now() - lastPaused <= SAME_EVENT_MS;
      playlist.pause();
      // iOS never reports the end of some interruptions, so the end of a later call must not resume
      // them.
      interruptedAt = pausedByThis ? now() : undefined;
    },

    interruptionEnded() {
      if (interruptedAt === undefined) return;
      if (wasWaiting) listenToLatest();
      else playlist.resume();
    },

    outputStopped() {
      const wasPausable = isPausable(playback.get());
      playlist.pause();
      if (wasPausable) {
        stoppedAt = now();
      } else if (interruptedAt !== undefined && now() - interruptedAt > SAME_EVENT_MS) {
        // Unplugged during the call: resuming would speak from the loudspeaker.
        forgetInterruption();
      }
    },
  };
}
