// Conditional requests, which skip a reply that has not changed since the last refresh.
import * as z from "zod/mini";

import { yieldToUI } from "../time/yieldToUI";
import type { Get, Reply, TimeLimit } from "./http";

const REQUEST_HEADER_FOR = { etag: "If-None-Match", "last-modified": "If-Modified-Since" };
const WORDS_PER_PIECE = 32_768;

/** What is saved of a reply in order to tell, next time, that it has not changed. */
export const replyVersionSchema = z.object({
  /** Conditional request headers. Empty when the source offers no validator. */
  validators: z.record(z.string(), z.string()),
  digest: z.string(),
});
export type ReplyVersion = z.infer<typeof replyVersionSchema>;

export const hasValidator = (version: ReplyVersion | undefined): boolean =>
  Object.keys(version?.validators ?? {}).length > 0;

/** Hashes four bytes at a time, so that on Hermes it costs far less than parsing again. */
async function digestOf(bytes: Uint8Array): Promise<string> {
  const words = new Int32Array(Math.ceil(bytes.length / 4));
  new Uint8Array(words.buffer).set(bytes);
  let mixed = bytes.length;
  let sum = 0;
  for (let start = 0; start < words.length; start += WORDS_PER_PIECE) {
    const end = Math.min(start + WORDS_PER_PIECE, words.length);
    for (let index = start; index < end; index++) {
      mixed = Math.imul(mixed ^ words[index], 0x5bd1e995);
      mixed ^= mixed >>> 15;
      sum = (sum + mixed) | 0;
    }
    await yieldToUI();
  }
  return `${mixed}/${sum}`;
}

function validatorsOf({ headers }: Reply): ReplyVersion["validators"] {
  const validators: ReplyVersion["validators"] = {};
  for (const [given, sent] of Object.entries(REQUEST_HEADER_FOR)) {
    const value = headers.get(given);
    if (value) validators[sent] = value;
  }
  return validators;
}

/**
 * Asks conditionally. There is no `reply` when the source answers 304, or sends the `saved` bytes
 * again. Save `version` only once the reply has been read and stored.
 */
export async function getIfChanged(
  get: Get,
  url: string,
  saved: ReplyVersion | undefined,
  timeLimit?: TimeLimit,
): Promise<{ reply?: Reply; version: ReplyVersion }> {
  const reply = await get(url, { headers: saved?.validators, timeLimit });
  if (saved && reply.status === 304) return { version: saved };
  const version = { validators: validatorsOf(reply), digest: await digestOf(reply.bytes) };
  return version.digest === saved?.digest ? { version } : { reply, version };
}
