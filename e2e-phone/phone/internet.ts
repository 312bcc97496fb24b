// The sample city, on a host that allows a week's caching, seen through the phone's HTTP cache.
import { sampleFetch } from "@/sample/server";

export type HttpReply = { status: number; headers: [string, string][]; body: Uint8Array };

export type Internet = {
  online: boolean;
  /** Edits to the newsroom's replies, as if it had changed a story. */
  corrections: Map<string, string>;
  /** Gives nothing when the phone is offline. */
  get(url: string, headers: [string, string][]): Promise<HttpReply | undefined>;
};

/** Pantheon's default, on feeds and REST replies too. */
const MAX_AGE_SECONDS = 604_800;

export function createInternet(now: () => number): Internet {
  const cache = new Map<string, { reply: HttpReply; freshUntil: number }>();

  async function askHost(url: string, headers: Headers): Promise<HttpReply> {
    const response = await sampleFetch(now)(url, { headers });
    response.headers.set("Cache-Control", `public, max-age=${MAX_AGE_SECONDS}`);
    let body = Buffer.from(await response.arrayBuffer());
    for (const [before, after] of url.includes("wp-json") ? internet.corrections : []) {
      body = Buffer.from(body.toString().replaceAll(before, after));
    }
    return { status: response.status, headers: [...response.headers], body };
  }

  const internet: Internet = {
    online: true,
    corrections: new Map(),
    // As OkHttp and URLSession do. Expo's fetch drops the `cache` option, so only a header counts.
    async get(url, headerList) {
      const headers = new Headers(headerList);
      const directives = headers.get("Cache-Control") ?? "";
      const cached = directives.includes("no-cache") ? undefined : cache.get(url);
      if (cached && now() < cached.freshUntil) return cached.reply;
      if (!internet.online) return undefined;
      const reply = await askHost(url, headers);
      if (reply.status === 200 && !directives.includes("no-store")) {
        cache.set(url, { reply, freshUntil: now() + MAX_AGE_SECONDS * 1000 });
      }
      return reply;
    },
  };
  return internet;
}
