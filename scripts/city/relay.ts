// Lets a browser read the city's sources under `npm start`. Others on the network can reach the
// development server, so it fetches nothing else and passes on no cookie or credential.
import type { IncomingMessage, ServerResponse } from "node:http";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { ReadableStream } from "node:stream/web";

import type { City } from "@/src/data/city/city";
import { isSourceAddress, RELAY_PATH } from "@/src/data/city/sourceAddresses";

import { fetchAsApp } from "./fetchAsApp";

const MAX_REDIRECTS = 5;
const PASSED_HEADERS = ["content-type", "retry-after", "x-wp-total", "x-wp-totalpages"];
/** What is relayed must never run as a page of the development server's own. */
const INERT = { "content-security-policy": "sandbox", "cache-control": "no-store" };

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

/** As on a phone, a redirect to another host is followed only over HTTPS. */
async function fetchSource(address: URL, signal: AbortSignal, redirects = 0): Promise<Response> {
  const reply = await fetchAsApp(address.href, { redirect: "manual", signal });
  const location = reply.status >= 300 && reply.status < 400 && reply.headers.get("location");
  if (!location) return reply;
  const next = new URL(location, address);
  const isAllowed = next.protocol === "https:" || next.origin === address.origin;
  if (!isAllowed || redirects === MAX_REDIRECTS) throw new Error(`Not followed to ${next.href}`);
  return fetchSource(next, signal, redirects + 1);
}

async function relay(address: URL, response: ServerResponse): Promise<void> {
  const controller = new AbortController();
  response.once("close", () => controller.abort());
  const { status, headers, body } = await fetchSource(address, controller.signal);
  const passed = [...headers].filter(([name]) => PASSED_HEADERS.includes(name));
  response.writeHead(status, { ...Object.fromEntries(passed), ...INERT });
  await pipeline(body ? Readable.fromWeb(body as ReadableStream) : [], response);
}

export function relayMiddleware(city: City): Middleware {
  return (request, response, next) => {
    if (!request.url?.startsWith(`${RELAY_PATH}?`)) return next();
    const asked = new URLSearchParams(request.url.slice(RELAY_PATH.length)).get("url") ?? "";
    if (!URL.canParse(asked) || !isSourceAddress(city, new URL(asked))) {
      return void response.writeHead(403).end("Only the city's own sources are relayed.");
    }
    // To the app, a source that cannot be reached then looks as it would on a phone.
    relay(new URL(asked), response).catch(() => response.destroy());
  };
}
