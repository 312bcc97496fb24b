import type { NativeSide } from "../nativeSide";

type Track = { title?: string };

export function trackPlayer(native: NativeSide): object {
  const { device } = native;
  let isSetUp = false;
  let playWhenReady = false;

  const afterSetup =
    <Args extends unknown[]>(action: (...args: Args) => unknown) =>
    (...args: Args): Promise<unknown> =>
      isSetUp
        ? native.answer(action(...args))
        : native.realm.Promise.reject(new Error("The player is not initialized"));

  function setPlayWhenReady(value: boolean): void {
    if (playWhenReady === value) return;
    playWhenReady = value;
    native.post(
      () => native.emit("playback-play-when-ready-changed", { playWhenReady: value }),
      30,
    );
  }

  return {
    setupPlayer() {
      isSetUp = true;
      // Its service's headless task is what keeps timers running with the screen off.
      if (device.platform === "android") native.startHeadlessTask("TrackPlayer");
      return native.answer(undefined, 50);
    },
    add: afterSetup(([track]: Track[]) => void (device.nowPlaying = track)),
    updateMetadataForTrack: afterSetup((_: number, track: Track) => {
      if (device.nowPlaying) device.nowPlaying = track;
    }),
    reset: afterSetup(() => (device.nowPlaying = undefined)),
    play: afterSetup(() => setPlayWhenReady(true)),
    pause: afterSetup(() => setPlayWhenReady(false)),
    getPlayWhenReady: afterSetup(() => playWhenReady),
  };
}
