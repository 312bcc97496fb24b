import { existsSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { test as base } from "@playwright/test";

import { startSample } from "../sample/server";
import { sayText } from "../src/data/speech/script";
import city from "../test/city";

const BUILD = process.env.WEB_BUILD ?? "dist";
const TYPES = { ".html": "text/html", ".js": "text/javascript" };

export function serveBuild(request, response) {
  const asked = path.join(BUILD, decodeURIComponent(new URL(request.url, "http://x").pathname));
  const file =
    existsSync(asked) && statSync(asked).isFile() ? asked : path.join(BUILD, "index.html");
  response.setHeader("content-type", TYPES[path.extname(file)] ?? "application/octet-stream");
  response.end(readFileSync(file));
}

/**
 * Headless Chromium has no voices, so this one records what it is asked to say. As in Chrome, a
 * cancelled utterance reports an error. `window.voice` lets a test end a sentence or break it.
 */
function fakeSpeech() {
  const voices = ["en-US", "en-GB"].map((lang) => ({
    lang,
    name: lang,
    voiceURI: lang,
    localService: true,
  }));
  window.spoken = [];
  window.SpeechSynthesisUtterance = class {};
  const queue = [];
  window.voice = {
    error: undefined,
    isSpeaking: () => queue.length > 0,
    finish: () => queue.shift()?.onend({}),
  };
  const synthesis = {
    getVoices: () => voices,
    cancel: () =>
      queue.splice(0).forEach((utterance) => utterance.onerror({ error: "interrupted" })),
    speak(utterance) {
      const { error } = window.voice;
      if (error) return void setTimeout(() => utterance.onerror({ error }), 10);
      queue.push(utterance);
      window.spoken.push({
        text: utterance.text,
        voice: utterance.voice?.lang,
        rate: utterance.rate,
      });
      setTimeout(() => utterance.onstart({}), 10);
    },
  };
  Object.defineProperty(window, "speechSynthesis", { value: synthesis });
}

export const test = base.extend({
  baseURL: async ({ browserName: _ }, provide) => {
    const server = await startSample({ fallback: serveBuild });
    await provide(server.origin);
    await server.close();
  },
  page: async ({ page }, provide) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await page.addInitScript(fakeSpeech);
    await provide(page);
    base.expect(errors).toEqual([]);
  },
});

/** Written text as the voice is given it. */
export const said = (written) => sayText(written, city);

export const button = (page, name) => page.getByRole("button", { name, exact: true });

/** Sets the browser's text to 200%. Call it before the app is opened. */
export async function enlargeText(page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
}

/** Opens the app and waits for the whole first load. Gives the saved stories. */
export async function firstLoad(page) {
  await page.goto("/");
  const saved = await page.waitForFunction(() => {
    const read = (name) => {
      const key = Object.keys(localStorage).find((one) => one.includes(`/cache/${name}/`));
      return key && JSON.parse(localStorage[key]);
    };
    return read("widgets") && read("newsroom")?.inStep && read("news").stories;
  });
  return saved.jsonValue();
}
