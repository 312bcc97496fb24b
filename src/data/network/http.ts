import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { getEncoding } from "encoding-sniffer/sniffer";

import { problemText } from "@/constants/strings/problems";

import { withTimeout } from "../time/withTimeout";
import { yieldToUI } from "../time/yieldToUI";

export const TIMEOUT_SECONDS = 10;
export const MAX_MEGABYTES = 10;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
const PIECE_BYTES = 256 * 1024;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;
export type Reply = { status: number; headers: Headers; bytes: Uint8Array };

/** Gets one address whole, or throws a `SourceError`. 304 counts as an answer. */
export type Get = (url: string, headers?: Record<string, string>) => Promise<Reply>;

/** A source, or one item of it, could not be read. The message says why in plain words. */
export class SourceError extends Error {
  constructor(
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** Counts as it reads, since a reply need not declare its length. */
async function readBounded(response: Response): Promise<Uint8Array> {
  const tooLarge = (): Error => new SourceError(problemText.tooLarge(MAX_MEGABYTES));
  if (Number(response.headers.get("content-length")) > MAX_BYTES) throw tooLarge();
  const reader = response.body?.getReader();
  const parts: { chunk: Uint8Array; offset: number }[] = [];
  let size = 0;
  for (let next = await reader?.read(); next && !next.done; next = await reader?.read()) {
    parts.push({ chunk: next.value, offset: size });
    size += next.value.length;
    if (size > MAX_BYTES) throw tooLarge();
  }
  const bytes = new Uint8Array(size);
  for (const { chunk, offset } of parts) bytes.set(chunk, offset);
  return bytes;
}

/** The app's one way to the network: no cookies, a time limit and a size limit. */
export function createGet(fetch: Fetch, signal?: AbortSignal): Get {
  return async (url, headers) => {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    if (signal?.aborted) abort();
    signal?.addEventListener("abort", abort);

    const exchange = async (): Promise<Reply> => {
      const { signal } = controller;
      const response = await fetch(url, {
        headers,
        signal,
        credentials: "omit",
        referrerPolicy: "no-referrer",
      });
      const { status } = response;
      if (!response.ok && status !== 304) throw new SourceError(problemText.status(status), status);
      return { status, headers: response.headers, bytes: await readBounded(response) };
    };

    try {
      // A race as well as an abort: on Android a dropped connection can leave the read hanging.
      const reply = await withTimeout(TIMEOUT_SECONDS * 1000, exchange());
      if (!reply) throw new SourceError(problemText.timedOut(TIMEOUT_SECONDS));
      return reply;
    } catch (error) {
      abort();
      if (error instanceof SourceError) throw error;
      // Node says only "fetch failed", and keeps the reason in `cause`.
      const cause = (error instanceof Error && error.cause) || error;
      throw new SourceError(problemText.unreachable(messageOf(cause) || messageOf(error)));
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
    throw new SourceError(problemText.notFormat("JSON"));
  }
}
