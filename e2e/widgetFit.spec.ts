// The faces budget their own room from estimates. Here a browser measures what they came to.
import { readFileSync } from "node:fs";
import path from "node:path";

import { expect, test } from "@playwright/test";

import { drawFace } from "@/scripts/widgets/drawFace";
import { EXAMPLE_NOW, EXAMPLE_SETTING, exampleData } from "@/scripts/widgets/example";
import { LOAD_FONTS, pageOf } from "@/scripts/widgets/page";
import { statesOf } from "@/scripts/widgets/states";
import { androidBox, type Box, iosBoxes, IPHONE_SIZES } from "@/src/widgets/boxes";
import type { WidgetData } from "@/src/widgets/data";
import { nodesOf } from "@/src/widgets/faces/face";

const GENERATED = [
  "Joint public hearing of the Zoning and Planning Committee and the Board of Health on the proposed redevelopment of the Washington Street corridor, continued from December",
  "WWW MAMMOTH WAREHOUSE WOMEN'S MARATHON MOVES TO WEDNESDAY MORNING AMID WARM WEATHER WARNING",
  "Donaudampfschifffahrtsgesellschaftskapitänswitwenrentenauszahlungsstelle reopens",
];

/** `CORPUS` names a folder whose expected.json lists real feeds' titles. */
function longTitles(): string[] {
  if (!process.env.CORPUS) return GENERATED;
  const titles = new Set<string>();
  JSON.parse(readFileSync(path.join(process.env.CORPUS, "expected.json"), "utf8"), (key, value) => {
    if (key === "title" && typeof value === "string") titles.add(value);
    return value;
  });
  return [...titles].sort((a, b) => b.length - a.length).slice(0, 5);
}

function wordyData(): WidgetData {
  const data = exampleData();
  const titles = longTitles();
  for (const list of [
    data.latest.stories,
    data.trending.stories,
    data.events.events,
    data.meetings.events,
  ]) {
    list.forEach((item, index) => (item.title = titles[index % titles.length]));
  }
  for (const event of data.meetings.events)
    event.place = "War Memorial Auditorium, 1000 Commonwealth Avenue";
  return data;
}

// A phone in another zone makes every time longer.
const away = {
  ...EXAMPLE_SETTING,
  clock: { ...EXAMPLE_SETTING.clock, phoneZone: "Asia/Tokyo" },
  cityName: "Manchester-by-the-Sea",
};
const states = [
  ...statesOf(exampleData(), EXAMPLE_NOW, EXAMPLE_SETTING),
  ...statesOf(wordyData(), EXAMPLE_NOW, away).filter(({ name }) => !name.startsWith("No ca")),
];

const BOXES: Record<string, (scale: number) => Box[]> = {
  iOS: (scale) =>
    IPHONE_SIZES.flatMap((one) =>
      Object.values(iosBoxes(one.screenWidth, one.screenHeight, scale)),
    ),
  Android: (scale) =>
    [109, 160, 245, 306, 624].flatMap((width) =>
      [115, 180, 276].map((height) => androidBox(width, height, scale)),
    ),
};

type Drawn = { name: string; padding: number; mayCut: boolean[] };

/** Runs in the browser. */
function faultsOf(drawn: Drawn[]): string[] {
  const SLACK = 1.5;
  return [...document.querySelectorAll(".card")].flatMap((card, index) => {
    const { name, padding, mayCut } = drawn[index];
    const faults: string[] = [];
    const texts = [...card.querySelectorAll(".text")];
    if (texts.length !== mayCut.length) faults.push("is not the face");
    const edge = card.getBoundingClientRect();
    for (const part of card.querySelectorAll(".text, .icon, .photo, .bar")) {
      const { right, bottom } = part.getBoundingClientRect();
      // A text's negative margin is leading, which holds no ink.
      const foot = bottom + parseFloat(getComputedStyle(part).marginBottom);
      const holder = part.parentElement!.getBoundingClientRect();
      const over = Math.max(
        right - Math.min(holder.right, edge.right - padding),
        foot - Math.min(holder.bottom, edge.bottom - padding),
      );
      if (over > SLACK) faults.push(`"${part.textContent}" overflows by ${over.toFixed(1)}`);
    }
    texts.forEach((text, at) => {
      const leading = parseFloat(getComputedStyle(text).lineHeight);
      const lines = text.getBoundingClientRect().height / leading;
      if (Math.abs(lines - Math.round(lines)) > 0.05)
        faults.push(`"${text.textContent}" shows half a line`);
      const cut =
        text.scrollHeight > text.clientHeight + leading / 2 ||
        text.scrollWidth > text.clientWidth + 1;
      if (cut && !mayCut[at]) faults.push(`"${text.textContent}" is cut`);
    });
    return faults.map((fault) => `${name}: ${fault}`);
  });
}

for (const [platform, boxesAt] of Object.entries(BOXES)) {
  for (const scale of [1, 1.3, 2]) {
    test(`every ${platform} widget fits its box at text scale ${scale}`, async ({ page }) => {
      const cases = boxesAt(scale).flatMap((box) =>
        states.map((state) => ({ box, state, face: state.face(box) })),
      );
      await page.setContent(pageOf('<main id="faces"></main>'));
      await page.evaluate(LOAD_FONTS);
      const html = cases.map(({ face, box }) => drawFace(face, box)).join("");
      await page.evaluate((all) => void (document.getElementById("faces")!.innerHTML = all), html);
      const drawn = cases.map(({ box, state, face }) => ({
        name: `${state.kind}, ${state.name}, ${box.width}x${box.height}`,
        padding: face.padding,
        mayCut: nodesOf(face.root).flatMap((node) => (node.is === "text" ? !!node.mayCut : [])),
      }));
      expect(await page.evaluate(faultsOf, drawn)).toEqual([]);
    });
  }
}
