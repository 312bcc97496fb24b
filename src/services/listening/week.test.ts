// A commuter's week against a newsroom that publishes, corrects and withdraws.
import fc from "fast-check";

import { cueText } from "@/constants/strings/listening";
import { DEFAULT_SETTINGS, PLAYLIST_LENGTHS } from "@/src/data/settings/settings";
import { HOUR_MS } from "@/src/data/time/days";
import { settingsSlot } from "@/src/storage/personal";
import { launch, offline, pass, stalled, fakeClockEachTest } from "@/test/fakes/listener";
import { NOW } from "@/test/fakes/records";
import { createProviders } from "@/test/fixtures/providers";

import { isActive } from "./playback";

/** The fixture dates a post by its id, an hour apart: this one is published at `NOW`. */
const ID_NOW = 1000;
const MORNING_AND_EVENING_HOURS = [9, 15];

const trip = fc.record({
  published: fc.integer({ min: 0, max: 8 }),
  corrected: fc.option(fc.nat(9)),
  withdrawn: fc.option(fc.nat(9)),
  isOffline: fc.constantFrom(false, false, false, true),
  /** How many utterances are heard, and after which of them the refresh lands. */
  length: fc.integer({ min: 1, max: 70 }),
  refreshAfter: fc.nat(6),
  byLink: fc.boolean(),
  ending: fc.constantFrom("pause", "kill", "pause and kill"),
});
const week = fc.record({
  playlistLength: fc.constantFrom(...PLAYLIST_LENGTHS),
  trips: fc.array(trip, { minLength: 14, maxLength: 14 }),
});

const sentencesOf = (id) => [`Opening of ${id}.`, `Middle of ${id}.`, `Ending of ${id}.`];
const post = (id) => ({ id, text: sentencesOf(id).join(" "), revision: 0 });

async function liveWeek({ playlistLength, trips }) {
  jest.setSystemTime(NOW);
  const newsroom = createProviders(0);
  newsroom.posts = Array.from({ length: 25 }, (_, place) => post(ID_NOW - place));
  const phone = { disk: new Map(), fetch: newsroom.fetch };
  let app = launch(phone);
  await app.database.open().write(settingsSlot, { ...DEFAULT_SETTINGS, playlistLength });
  await app.refresh();

  // The test's own account, kept from the words that reached the ear.
  const finished = new Set();
  const sentencesHeard = new Set();
  const unheard = async () =>
    (await app.saved())
      .slice(0, playlistLength)
      .map(({ id }) => id)
      .filter((id) => !finished.has(id));

  async function checkWords(words) {
    const { queue, index } = app.playback();
    const [, title] = /^Story (\d+)$/.exec(words) ?? [];
    const waiting = await unheard();
    if (title) {
      expect(queue[index].id).toBe(title);
      expect((await app.saved()).map(({ id }) => id)).toContain(title);
      if (finished.has(title)) expect(waiting).toEqual([]);
    }
    if (words === cueText.end) {
      expect(index + 1).toBe(queue.length);
      // A whole playlist of arrivals has one place too few, beside the story that they found playing.
      expect(waiting.length).toBeLessThanOrEqual(queue.length === playlistLength ? 1 : 0);
    }
    if (words === cueText.nothingNew) expect(waiting).toEqual([]);
    expect(queue.length).toBeLessThanOrEqual(playlistLength);
    expect(new Set(queue.map(({ id }) => id)).size).toBe(queue.length);
  }

  let hour = 0;
  for (const [number, plan] of trips.entries()) {
    hour += MORNING_AND_EVENING_HOURS[number % 2];
    jest.setSystemTime(NOW + hour * HOUR_MS);
    const { posts } = newsroom;
    if (plan.withdrawn !== null) posts.splice(plan.withdrawn, 1);
    if (plan.corrected !== null) {
      const corrected = posts[plan.corrected];
      Object.assign(corrected, { text: `A correction. ${corrected.text}`, revision: hour });
    }
    for (let age = plan.published; age > 0; age--) posts.unshift(post(ID_NOW + hour - age));

    // With something unheard the network never answers, so the first words cannot wait for it.
    const hasNews = (await unheard()).length > 0;
    const network = plan.isOffline ? offline : newsroom.fetch;
    phone.fetch = hasNews ? stalled : network;
    await (plan.byLink ? app.listenToLatest() : app.listen("latest"));
    await pass();
    expect(app.saying()).toBeDefined();
    phone.fetch = network;

    for (let step = 0; step < plan.length && isActive(app.playback()); step++) {
      const words = app.saying();
      await checkWords(words);
      // A story that has been announced is begun, so the refresh is kept clear of that moment.
      if (step === plan.refreshAfter && !/^(Next|Nothing)/.test(words)) await app.refresh();
      await app.hearOne();
      sentencesHeard.add(words);
      const [, id] = /^Ending of (\d+)\.$/.exec(words) ?? [];
      if (!id) continue;
      expect([...sentencesHeard]).toEqual(
        expect.arrayContaining([`Story ${id}`, ...sentencesOf(id)]),
      );
      finished.add(id);
    }

    const sentence = app.saying();
    const { state } = app.playback();
    if (plan.ending !== "kill") app.commands.pause();
    await pass();
    if (plan.ending !== "pause") {
      app.kill();
      app = launch(phone);
      await pass();
    }
    const isSaved = (id) => (saved) => saved.some((story) => story.id === id);
    const [, interrupted] = / of (\d+)\.$/.exec(sentence) ?? [];
    if (state === "playing" && (await app.saved().then(isSaved(interrupted)))) {
      expect(app.playback()).toMatchObject({ state: "paused", sentenceText: sentence });
    }
    await app.refresh();
    const savedIds = (await app.saved()).map(({ id }) => id);
    const marked = (await app.heard()).filter((id) => savedIds.includes(id));
    expect(marked.sort()).toEqual(savedIds.filter((id) => finished.has(id)).sort());
  }
  app.kill();
}

fakeClockEachTest();

test("nothing heard is played before what is unheard, nothing is skipped, and the count is true", async () => {
  await fc.assert(fc.asyncProperty(week, liveWeek), { seed: 10, numRuns: 6, endOnFailure: true });
});
