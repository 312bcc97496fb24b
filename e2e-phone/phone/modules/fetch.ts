// The native half of Expo's `fetch`.
import type { HttpReply } from "../internet";
import type { NativeSide } from "../nativeSide";
import { ExpoEmitter } from "./expoEmitter";

const ROUND_TRIP_MS = 200;
const CHUNK_BYTES = 8192;
const CHUNK_MS = 10;

export function fetchModule({ device, realm, post }: NativeSide): object {
  class NativeResponse extends ExpoEmitter {
    reply?: HttpReply;

    get status(): number {
      return this.reply?.status ?? -1;
    }

    get _rawHeaders(): [string, string][] {
      return this.reply?.headers ?? [];
    }

    startStreaming(): Promise<null> {
      this.sendFrom(0);
      return realm.Promise.resolve(null);
    }

    cancelStreaming(): void {}

    private sendFrom(offset: number): void {
      const chunk = this.reply?.body.subarray(offset, offset + CHUNK_BYTES);
      post(() => {
        if (!chunk?.length) return this.emit("didComplete");
        this.emit("didReceiveResponseData", new realm.Uint8Array(chunk));
        this.sendFrom(offset + CHUNK_BYTES);
      }, CHUNK_MS);
    }
  }

  class NativeRequest extends ExpoEmitter {
    constructor(private readonly response: NativeResponse) {
      super();
    }

    async start(url: string, { headers }: { headers: [string, string][] }): Promise<void> {
      await new Promise<void>((resolve) => post(resolve, ROUND_TRIP_MS));
      this.response.reply = await device.internet.get(url, headers);
      if (!this.response.reply)
        throw new realm.Error("The Internet connection appears to be offline.");
    }

    cancel(): void {}
  }

  return { NativeRequest, NativeResponse };
}
