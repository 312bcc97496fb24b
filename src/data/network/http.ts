import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { getEncoding } from "encoding-sniffer/sniffer";

import { problemText } from "@/constants/strings/problems";

import { parseFeedDate } from "../time/feedDates";
import { withTimeout } from "../time/withTimeout";
import { yieldToUI } from "../time/yieldToUI";

const MAX_MEGABYTES = 10;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
const PIECE_BYTES = 256 * 1024;

/** How long a source may send nothing, and how long the whole exchange may take. */
export type TimeLimit = { silenceMs: number; totalMs: number };
export const DEFAULT_TIME_LIMIT: TimeLimit = { silenceMs: 10_000, totalMs: 10_000 };
/** A calendar is one large file that cannot be asked for in parts. */
export const CALENDAR_TIME_LIMIT: TimeLimit = { silenceMs: 10_000, totalMs: 60_000 };

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;
export type Reply = { status: number; headers: Headers; bytes: Uint8Array };
export type GetOptions = {
  /** Asks only whether the address answers. The reply has no bytes. */
  method?: "HEAD";
  headers?: Record<string, string>;
  timeLimit?: TimeLimit;
};

/** Gets one address whole, or throws a `SourceError`. 304 counts as an answer. */
export type Get = (url: string, options?: GetOptions) => Promise<Reply>;

/** A source, or one item of it, could not be read. The message says why in plain words. */
export class SourceError extends Error {}

/** The source answered, but not in the format that was expected. */
export class FormatError extends SourceError {
  constructor(expected: string) {
    super(problemText.notFormat(expected));
  }
}

/** The source answered with an error status. `retryAfterMs` is how long it asked to be left alone. */
export class StatusError extends SourceError {
  constructor(
    readonly status: number,
    readonly retryAfterMs?: number,
  ) {
    super(problemText.status(status));
  }
}

/** The connection failed or ran out of time. `partial` is what had arrived by then. */
export class ConnectionError extends SourceError {
  constructor(
    message: string,
    readonly partial?: Reply,
  ) {
    super(message);
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** The time by the source's own clock, if it says. */
export const serverTimeOf = (headers: Headers): number | undefined =>
  parseFeedDate(headers.get("date") ?? "", "UTC");

/** A date is measured against the source's clock, since the phone's may be wrong. */
function retryAfterMsOf(headers: Headers): number | undefined {
  const value = headers.get("retry-after")?.trim() ?? "";
  if (/^\d+$/.test(value)) return Number(value) * 1000;
  // HTTP has one spelling of a date, that of `toUTCString`, which Hermes does parse.
  const date = headers.get("date");
  const waitMs = Date.parse(value) - (date ? Date.parse(date) : Date.now());
  return Number.isNaN(waitMs) ? undefined : waitMs;
}

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Times out without relying on abort: on Android a dropped connection can leave a read hanging. */
async function awaitWithin<T>(
  limitMs: number,
  work: Promise<T>,
  describe: (seconds: number) => string,
): Promise<T> {
  const result = await withTimeout(limitMs, work);
  if (result === undefined) throw new ConnectionError(describe(limitMs / 1000));
  return result;
}

/** Node says only "fetch failed", and keeps the reason in `cause`. */
function describeConnectionFailure(error: unknown): string {
  if (error instanceof ConnectionError) return error.message;
  const cause = (error instanceof Error && error.cause) || error;
  return problemText.unreachable(messageOf(cause) || messageOf(error));
}

/** The app's one way to the network: no cookies, a time limit and a size limit. */
export function createGet(fetch: Fetch, signal?: AbortSignal): Get {
  return async (url, { method, headers, timeLimit = DEFAULT_TIME_LIMIT } = {}) => {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    if (signal?.aborted) abort();
    signal?.addEventListener("abort", abort);

    const chunks: Uint8Array[] = [];
    let response: Response | undefined;
    const replyOf = ({ status, headers }: Response): Reply => ({
      status,
      headers,
      bytes: joinChunks(chunks),
    });
    const unlessSilent = <T>(work: Promise<T>): Promise<T> =>
      awaitWithin(timeLimit.silenceMs, work, problemText.silent);

    async function exchange(): Promise<Reply> {
      const { signal } = controller;
      response = await unlessSilent(
        fetch(url, { method, headers, signal, credentials: "omit", referrerPolicy: "no-referrer" }),
      );
      if (!response.ok && response.status !== 304) {
        throw new StatusError(response.status, retryAfterMsOf(response.headers));
      }
      if (method === "HEAD") return replyOf(response);
      const tooLarge = (): Error => new SourceError(problemText.tooLarge(MAX_MEGABYTES));
      if (Number(response.headers.get("content-length")) > MAX_BYTES) throw tooLarge();
      // Counted as it is read, since a reply need not declare its length.
      const reader = response.body?.getReader();
      let size = 0;
      while (reader && !signal.aborted) {
        const { done, value } = await unlessSilent(reader.read());
        if (done) break;
        size += value.length;
        if (size > MAX_BYTES) throw tooLarge();
        chunks.push(value);
      }
      if (signal.aborted) throw new ConnectionError(problemText.abandoned);
      return replyOf(response);
    }

    try {
      return await awaitWithin(timeLimit.totalMs, exchange(), problemText.timedOut);
    } catch (error) {
      abort();
      if (error instanceof SourceError && !(error instanceof ConnectionError)) throw error;
      const partial = response && chunks.length > 0 ? replyOf(response) : undefined;
      throw new ConnectionError(describeConnectionFailure(error), partial);
    } finally {
      signal?.removeEventListener("abort", abort);
    }
  };
}

export const textOf = ({ bytes }: Reply): string => new TextDecoder().decode(bytes);

/** In pieces, because a feed can run to megabytes. */
export async function xmlOf({ bytes, headers }: Reply): Promise<string> {
  const decoder = new TextDecoder(
    getEncoding(bytes, {
      transportLayerEncodingLabel: headers.get("content-type")?.match(/charset="?([\w-]+)/i)?.[1],
      defaultEncoding: "utf-8",
    }),
  );
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    pieces.push(decoder.decode(bytes.subarray(start, start + PIECE_BYTES), { stream: true }));
    await yieldToUI();
  }
  return pieces.join("") + decoder.decode();
}

export function jsonOf(reply: Reply): unknown {
  try {
    return JSON.parse(textOf(reply));
  } catch {
    throw new FormatError("JSON");
  }
}
