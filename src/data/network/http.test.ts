import { runClock } from "@/test/fixtures/launch";

import { getIfChanged, hasValidator } from "./conditional";
import { CALENDAR_TIME_LIMIT, createGet, type Fetch, messageOf, type TimeLimit } from "./http";

const ADDRESS = "https://city.test/source";

/** Sends one byte after each of these pauses, in seconds. */
const dripping =
  (pauses: number[]): Fetch =>
  async () => {
    const left = [...pauses];
    return new Response(
      new ReadableStream({
        async pull(stream) {
          const pause = left.shift();
          if (pause === undefined) return stream.close();
          await new Promise((resolve) => setTimeout(resolve, pause * 1000));
          stream.enqueue(new Uint8Array(1));
        },
      }),
    );
  };

test.each<[string, TimeLimit | undefined, number[], string | number]>([
  ["a request", undefined, [4, 5], 2],
  ["a request", undefined, [4, 4, 4], "No complete answer within 10 seconds"],
  ["a calendar", CALENDAR_TIME_LIMIT, [9, 9, 9, 9, 9, 9], 6],
  [
    "a calendar",
    CALENDAR_TIME_LIMIT,
    [9, 9, 9, 9, 9, 9, 9],
    "No complete answer within 60 seconds",
  ],
  ["a calendar", CALENDAR_TIME_LIMIT, [1, 11], "Sent nothing for 10 seconds"],
])("%s (%j) that pauses for %j seconds gives %j", async (_name, timeLimit, pauses, outcome) => {
  const get = createGet(dripping(pauses));
  const { result } = await runClock(() =>
    get(ADDRESS, { timeLimit }).then(({ bytes }) => bytes.length, messageOf),
  );
  expect(result).toBe(outcome);
});

test("a reply is unchanged only if its bytes are, whichever one differs", async () => {
  const ask = (
    text: string,
    known?: Parameters<typeof getIfChanged>[2],
  ): ReturnType<typeof getIfChanged> =>
    getIfChanged(
      createGet(async () => new Response(text)),
      ADDRESS,
      known,
    );
  const text = "0123456789";
  const { version } = await ask(text);
  expect(hasValidator(version)).toBe(false);
  expect((await ask(text, version)).reply).toBeUndefined();
  for (const other of [...[...text].map((digit) => text.replace(digit, "x")), `${text}\0`]) {
    expect((await ask(other, version)).reply).toBeDefined();
  }
});

test("both validators are sent back", async () => {
  const fetch = jest.fn<ReturnType<Fetch>, Parameters<Fetch>>(
    async () => new Response("", { headers: { etag: '"1"', "last-modified": "Monday" } }),
  );
  const { version } = await getIfChanged(createGet(fetch), ADDRESS, undefined);
  await getIfChanged(createGet(fetch), ADDRESS, version);
  expect(fetch.mock.calls[1][1].headers).toEqual({
    "If-None-Match": '"1"',
    "If-Modified-Since": "Monday",
  });
});

test("a browser is told to send no cookie and no referrer", async () => {
  const fetch = jest.fn(async () => new Response(""));
  await createGet(fetch)(ADDRESS);
  expect(new Request(...fetch.mock.calls[0])).toMatchObject({
    credentials: "omit",
    referrerPolicy: "no-referrer",
  });
});

test("a HEAD request is answered whatever the size of the page", async () => {
  const fetch: Fetch = async (_url, { method }) =>
    new Response(null, {
      status: method === "HEAD" ? 200 : 405,
      headers: { "content-length": "99000000" },
    });
  expect(await createGet(fetch)(ADDRESS, { method: "HEAD" })).toMatchObject({ status: 200 });
});
