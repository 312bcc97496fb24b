// The sample city's providers. They speak the real formats, so the app has no sample-only path.
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

import type { Fetch } from "@/src/data/network/http";

import { granicusFeed, icalFeed } from "./calendars";
import { forecast } from "./forecast";
import { landscape } from "./landscape";
import { eventPage, notFoundPage, requestPage, storyPage } from "./pages";
import { postsAt } from "./posts";
import { reply, type Reply } from "./reply";
import { COMMUNITY, SCHOOL } from "./schedule";
import { restApi } from "./wordpress";

type Handler = (request: IncomingMessage, response: ServerResponse) => void;
type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;
export type SampleServer = { origin: string; close(): Promise<void> };

const CORS = {
  "Access-Control-Allow-Origin": "*",
  "Access-Control-Expose-Headers": "X-WP-Total, X-WP-TotalPages, Link",
};

function route(url: URL, now: number): Reply {
  const base = `${url.origin}/sample`;
  const path = url.pathname.replace(/^\/sample|\/$/g, "");
  if (path === "/government.rss") return granicusFeed(base, now);
  if (path === "/community.ics") return icalFeed("community", COMMUNITY, base, now);
  if (path === "/school.ics") return icalFeed("school", SCHOOL, base, now);
  if (path === "/forecast") return forecast(url.searchParams, now);
  if (path === "/311") return requestPage(url.searchParams);
  if (/^\/(events|Home\/Components\/Calendar\/Event)\//.test(path)) return eventPage();
  if (path.startsWith("/news/wp-json/")) {
    return restApi(path.slice("/news/wp-json".length), url, `${base}/news`, now);
  }
  const picture = /^\/news\/wp-content\/uploads\/landscape-(\d\d?)(-300x169)?\.png$/.exec(path);
  if (picture)
    return reply("image/png", landscape(Number(picture[1]), picture[2] ? "small" : "whole"));
  const post = postsAt(now).find(({ slug }) => path === `/news/${slug}`);
  return post ? storyPage(post) : notFoundPage();
}

function answer(url: URL, now: number): Reply {
  const { status, headers, body } = route(url, now);
  return { status, headers: { ...headers, ...CORS }, body };
}

/** Answers `/sample/*`. Links use the Host header, so they work from a phone on the same network. */
export function sampleMiddleware(now: () => number = Date.now): Middleware {
  return (request, response, next) => {
    if (!request.url?.startsWith("/sample/")) return next();
    const origin = `http://${request.headers.host}`;
    if (!URL.canParse(origin)) return void response.writeHead(400).end();
    if (request.method === "OPTIONS") return void response.writeHead(204, CORS).end();
    const { status, headers, body } = answer(new URL(request.url, origin), now());
    response.writeHead(status, headers).end(body);
  };
}

/** Serves the sample city on a free loopback port. `fallback` gets every other path. */
export async function startSample(
  options: { now?: () => number; fallback?: Handler } = {},
): Promise<SampleServer> {
  const { now, fallback = (_, response) => response.writeHead(404).end() } = options;
  const middleware = sampleMiddleware(now);
  const server = createServer((request, response) =>
    middleware(request, response, () => fallback(request, response)),
  );
  await new Promise<void>((resolve, reject) =>
    server.once("error", reject).listen(0, "127.0.0.1", resolve),
  );
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}

/** The same answers with no socket, for any origin. */
export const sampleFetch =
  (now: () => number): Fetch =>
  async (address, init) => {
    if (init?.signal?.aborted) throw new Error("The request was aborted");
    const { status, headers, body } = answer(new URL(address), now());
    return new Response(typeof body === "string" ? body : new Uint8Array(body), {
      status,
      headers,
    });
  };
