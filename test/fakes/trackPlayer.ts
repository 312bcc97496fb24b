// react-native-track-player: it refuses calls before setup, and echoes its own pauses late.
type Metadata = { title?: string; artist?: string; artwork?: string };

const names = new Proxy({}, { get: (_, name) => name });
export const AndroidAudioContentType = names;
export const AppKilledPlaybackBehavior = names;
export const Capability = names;
export const Event = names;
export const IOSCategory = names;
export const IOSCategoryMode = names;
export const RepeatMode = names;

const listeners = new Map<string, (event: object) => void>();

export const player = {
  setUp: false,
  tracks: [] as Metadata[],
  playing: false,
  awake: false,
  emit: (event: string, details = {}): void => listeners.get(event)?.(details),
  /** The system pauses the player, as it does for unplugged headphones and for a call on iOS. */
  stopOutput(): void {
    player.playing = false;
    player.emit("PlaybackPlayWhenReadyChanged", { playWhenReady: false });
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

const TrackPlayer = {
  registerPlaybackService: (): void => undefined,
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
  play: call(() => setPlaying(true)),
  pause: call(() => setPlaying(false)),
  reset: call(() => (player.tracks = [])),
  getPlayWhenReady: call(() => player.playing),
  acquireWakeLock: call(() => (player.awake = true)),
  abandonWakeLock: call(() => (player.awake = false)),
};

export default TrackPlayer;
