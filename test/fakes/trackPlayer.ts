// react-native-track-player as patched: it refuses calls before setup, echoes its own pauses late,
// and reports calls and unplugging differently on each platform.
import { Platform } from "react-native";

type Metadata = { title?: string; artist?: string; artwork?: string; isLiveStream?: boolean };

const names = new Proxy({}, { get: (_, name) => name });
export const AndroidAudioContentType = names;
export const AppKilledPlaybackBehavior = names;
export const Capability = names;
export const Event = names;
export const IOSCategory = names;
export const IOSCategoryMode = names;
export const RepeatMode = names;

const isIos = Platform.OS === "ios";
const listeners = new Map<string, (event: object) => void>();
let playbackService: () => () => Promise<void>;
let hasFocus = false;

export const player = {
  setUp: false,
  tracks: [] as Metadata[],
  playing: false,
  awake: false,
  inCall: false,
  /** Android's headless task. Off screen there are no timers without it, and no rest with it. */
  taskRunning: false,
  emit: (event: string, details = {}): void => listeners.get(event)?.(details),

  /** The system pauses the player. If it was paused already, only Android's reports the new reason. */
  stopOutput(): void {
    if (isIos && !player.playing) return;
    player.playing = false;
    player.emit("PlaybackPlayWhenReadyChanged", { playWhenReady: false });
  },

  unplug(): void {
    player.stopOutput();
    if (isIos) player.emit("RemoteDuck", { paused: true, permanent: true });
  },

  startCall(): void {
    player.inCall = true;
    if (isIos) player.stopOutput();
    if (hasFocus)
      player.emit("RemoteDuck", isIos ? { paused: true } : { paused: true, permanent: false });
  },

  endCall(): void {
    player.inCall = false;
    if (hasFocus) player.emit("RemoteDuck", { paused: false, permanent: false });
  },
};

const call =
  <Args extends unknown[]>(action: (...args: Args) => unknown) =>
  async (...args: Args): Promise<unknown> => {
    if (!player.setUp) throw new Error("The player is not initialized");
    return action(...args);
  };

function setPlaying(playWhenReady: boolean): void {
  if (player.playing === playWhenReady) return;
  player.playing = playWhenReady;
  setTimeout(() => player.emit("PlaybackPlayWhenReadyChanged", { playWhenReady }), 30);
}

/** Android starts the task with its notification, and tells of refused focus only afterwards. */
function play(): void {
  setPlaying(true);
  hasFocus ||= !player.inCall;
  if (isIos) return;
  if (player.inCall) {
    setTimeout(() => player.emit("RemoteDuck", { paused: true, permanent: !hasFocus }), 40);
  }
  if (player.taskRunning || !playbackService) return;
  player.taskRunning = true;
  void playbackService()().then(() => setTimeout(() => (player.taskRunning = false), 5));
}

const TrackPlayer = {
  registerPlaybackService: (factory: typeof playbackService) => void (playbackService = factory),
  addEventListener: (event: string, listener: (event: object) => void) =>
    listeners.set(event, listener),
  setupPlayer: async () => (player.setUp = true),
  updateOptions: call(() => undefined),
  setRepeatMode: call(() => undefined),
  seekTo: call(() => undefined),
  add: call((track: Metadata) => player.tracks.push(track)),
  updateMetadataForTrack: call((index: number, metadata: Metadata) => {
    if (!player.tracks[index]) throw new Error("The track index is out of bounds");
    player.tracks[index] = metadata;
  }),
  play: call(play),
  pause: call(() => setPlaying(false)),
  reset: call(() => {
    player.tracks = [];
    hasFocus = false;
  }),
  getPlayWhenReady: call(() => player.playing),
  acquireWakeLock: call(() => (player.awake = true)),
  abandonWakeLock: call(() => (player.awake = false)),
};

export default TrackPlayer;
