// A commuter's week against a newsroom that publishes, corrects and withdraws.
import fc from "fast-check";

import { cueText } from "@/constants/strings/listening";
import { DEFAULT_SETTINGS, PLAYLIST_LENGTHS } from "@/src/data/settings/settings";
import { HOUR_MS } from "@/src/data/time/days";
import { settingsSlot } from "@/src/storage/personal";
import { launch, offline, pass, stalled, fakeClockEachTest } from "@/test/fakes/listener";
import { NOW } from "@/test/fakes/records";
import { createProviders } from "@/test/fixtures/providers";

import { isSpeaking } from "./playback";

/** The fixture dates a post by its id, an hour apart: this one is published at `NOW`. */
const ID_NOW = 1000;
const MORNING_AND_EVENING_HOURS = [9, 15];
const MOVES = ["seek", "seek to the end", "switch In brief", "skip back"];

const trip = fc.record({
  published: fc.integer({ min: 0, max: 8 }),
  corrected: fc.option(fc.nat(9)),
  withdrawn: fc.option(fc.nat(9)),
  isOffline: fc.constantFrom(false, false, false, true),
  /** How many utterances are heard, and after which of them the refresh lands. */
  length: fc.integer({ min: 1, max: 70 }),
  refreshAfter: fc.nat(6),
  byLink: fc.boolean(),
  /** What the listener does, by the number of the utterance that it interrupts. */
  moves: fc.dictionary(fc.nat(30).map(String), fc.constantFrom(...MOVES), { maxKeys: 5 }),
  ending: fc.constantFrom("pause", "kill", "pause and kill"),
});
const week = fc.record({
  playlistLength: fc.constantFrom(...PLAYLIST_LENGTHS),
  trips: fc.array(trip, { minLength: 14, maxLength: 14 }),
});

/** In brief plays the first three. */
const sentencesOf = (id) =>
  ["Opening", "Detail", "Quote", "Ending"].map((part) => `${part} of ${id}.`);
const isClosing = (words) => words === cueText.end || /more stor(y|ies)\.$/.test(words);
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
  /** Stories in which the listener chose to pass over sentences, and those gone back to. */
  const movedIn = new Set();
  const goneBackTo = new Set();
  let inBrief = false;
  const unheard = async () =>
    (await app.saved())
      .filter((story, place) => place < playlistLength || story.arrivedAt)
      .map(({ id }) => id)
      .filter((id) => !finished.has(id));

  async function checkWords(words) {
    const { queue, index } = app.playback();
    const queueIds = queue.map(({ id }) => id);
    const [, title] = /^Story (\d+)$/.exec(words) ?? [];
    const waiting = await unheard();
    if (title) expect(queue[index].id).toBe(title);
    if (title && !goneBackTo.has(title)) {
      expect((await app.saved()).map(({ id }) => id)).toContain(title);
      if (finished.has(title)) expect(waiting).toEqual([]);
    }
    if (isClosing(words)) {
      expect(index + 1).toBe(queue.length);
      expect(words).toBe(waiting.length > 0 ? cueText.moreStories(waiting.length) : cueText.end);
    }
    if (words === cueText.nothingNew) expect(waiting).toEqual([]);
    expect(queue.length - index - 1).toBeLessThanOrEqual(playlistLength);
    expect(new Set(queueIds).size).toBe(queue.length);
  }

  async function makeMove(move) {
    const { queue, index } = app.playback();
    if (move === "switch In brief") {
      inBrief = !inBrief;
      await app.database.open().update(settingsSlot, (settings) => ({ ...settings, inBrief }));
    } else if (move === "skip back") {
      app.commands.previous();
      for (const { id } of queue.slice(app.playback().index, index + 1)) goneBackTo.add(id);
    } else {
      const script = await app.readScript(queue[index]);
      const target = move === "seek" ? 2 : script.sentences.length - 1;
      app.playlist.seek(script, target);
      movedIn.add(queue[index].id);
      await pass();
      expect(app.saying()).toBe(script.sentences[target].said);
    }
    await pass();
  }

  /** Hears one utterance. When a story's last sentence is followed by a cue, it is finished. */
  async function hearOne() {
    const words = app.saying();
    const { id } = app.playback().queue[app.playback().index];
    await app.hearOne();
    sentencesHeard.add(words);
    const isOver =
      / of \d+\.$/.test(words) && (/^Next/.test(app.saying()) || isClosing(app.saying()));
    if (!isOver && !words.startsWith("Ending")) return;
    if (!inBrief) expect(words).toBe(`Ending of ${id}.`);
    const due = movedIn.has(id) ? [] : sentencesOf(id).slice(0, inBrief ? 1 : 4);
    expect([...sentencesHeard]).toEqual(expect.arrayContaining(due));
    finished.add(id);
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
    if (!hasNews) await app.refresh();
    expect(app.saying()).toBeDefined();
    phone.fetch = network;

    for (let step = 0; step < plan.length && isSpeaking(app.playback()); step++) {
      const isInStory = / of \d+\.$/.test(app.saying());
      if (isInStory && plan.moves[step]) await makeMove(plan.moves[step]);
      // The card begins a replay before the refresh that it starts has landed.
      if (step > 0 || hasNews || plan.byLink) await checkWords(app.saying());
      // A story that has been announced is begun, so the refresh is kept clear of that moment.
      if (step === plan.refreshAfter && !/^(Next|Nothing|Here)/.test(app.saying()))
        await app.refresh();
      await hearOne();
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
  await fc.assert(fc.asyncProperty(week, liveWeek), { seed: 10, numRuns: 4, endOnFailure: true });
});
