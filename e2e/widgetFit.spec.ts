// The faces budget their own room from estimates. Here a browser measures what they came to.
import { readFileSync } from "node:fs";
import path from "node:path";

import { expect, type Page, test } from "@playwright/test";

import { HEADLINE_FONT } from "@/constants/theme";
import { drawFace } from "@/scripts/widgets/drawFace";
import { EXAMPLE_CONTEXT, EXAMPLE_NOW, exampleData } from "@/scripts/widgets/example";
import { LOAD_FONTS, pageOf } from "@/scripts/widgets/page";
import { type State, statesOf } from "@/scripts/widgets/states";
import {
  androidBox,
  type Box,
  iosBoxes,
  IPHONE_SIZES,
  USUAL_BOXES,
  usualAndroidBoxes,
} from "@/src/widgets/boxes";
import type { WidgetData } from "@/src/widgets/data";
import { fitDesign } from "@/src/widgets/faces/design";
import { column, nodesOf } from "@/src/widgets/faces/face";
import * as widths from "@/src/widgets/faces/fontWidths";
import { listLayout, measureRows, spreadRows } from "@/src/widgets/faces/list";
import { semiboldFont, unmeasuredText } from "@/src/widgets/faces/typography";

const LONG = [
  "Joint public hearing of the Zoning and Planning Committee and the Board of Health on the proposed redevelopment of the Washington Street corridor, continued from December",
  "WWW MAMMOTH WAREHOUSE WOMEN'S MARATHON MOVES TO WEDNESDAY MORNING AMID WARM WEATHER WARNING",
  "Donaudampfschifffahrtsgesellschaftskapitänswitwenrentenauszahlungsstelle reopens",
];
const SHORT = ["Snow day", "Fire on Elm", "Budget passes", "Yoga", "Bingo", "Vote", "Tea"];

/** `CORPUS` names a folder of real feeds, calendars and stories. These are one file's titles. */
function corpusTitles(file: string): string[] {
  const titles = new Set<string>();
  JSON.parse(readFileSync(path.join(process.env.CORPUS!, file), "utf8"), (key, value) => {
    if (key === "title" && typeof value === "string" && value.trim()) titles.add(value.trim());
    return value;
  });
  return [...titles];
}

function titled(titles: string[]): WidgetData {
  const data = exampleData();
  const { latest, trending, events, meetings } = data;
  for (const list of [latest.stories, trending.stories, events.events, meetings.events]) {
    // An event's title must be its own to get a row.
    list.forEach((item, index) => {
      item.title = titles[index] ?? `${titles[index % titles.length]} ${index}`;
    });
  }
  for (const event of meetings.events) event.place = "War Memorial Auditorium and Winter Garden";
  return data;
}

function coldData(): WidgetData {
  const data = titled(LONG);
  const { current, hourly, daily } = data.weather.snapshot;
  for (const one of [current, ...hourly]) Object.assign(one, { tempC: -31, feelsC: -38 });
  for (const day of daily) Object.assign(day, { maxC: -29, minC: -36 });
  for (const hour of hourly) hour.code = 67;
  return data;
}

// A phone in another zone makes every time longer.
const away = {
  ...EXAMPLE_CONTEXT,
  clock: { ...EXAMPLE_CONTEXT.clock, phoneZone: "Asia/Tokyo" },
  cityName: "Manchester-by-the-Sea",
  newsroomName: "The Manchester-by-the-Sea Cricket and Advertiser",
};
const freshStates = (data: WidgetData): State[] =>
  statesOf(data, EXAMPLE_NOW, EXAMPLE_CONTEXT).filter(
    ({ kind, name }) => name === "Fresh" && kind !== "weather",
  );
const states = [
  ...statesOf(exampleData(), EXAMPLE_NOW, EXAMPLE_CONTEXT),
  ...statesOf(coldData(), EXAMPLE_NOW, away),
  ...freshStates(titled(SHORT)),
];

const BOXES: Record<string, (scale: number) => Box[]> = {
  iOS: (scale) =>
    IPHONE_SIZES.flatMap((one) =>
      Object.values(iosBoxes(one.screenWidth, one.screenHeight, scale)),
    ),
  Android: (scale) => [
    ...[130, 180, 280, 380].map((width) => androidBox(width, 220, scale)),
    ...[109, 245, 624].flatMap((width) =>
      [115, 276].map((height) => androidBox(width, height, scale)),
    ),
    androidBox(244, 170, scale),
  ],
};

type Drawn = { name: string; isCut: boolean[]; hasMore: boolean };

/** Runs in the browser. */
function faultsOf(drawn: Drawn[]): string[] {
  const SLACK = 1.5;
  const LEAST_MARGIN = 4;
  return [...document.querySelectorAll(".card")].flatMap((card, index) => {
    const { name, isCut, hasMore } = drawn[index];
    const faults: string[] = [];
    const edge = card.getBoundingClientRect();
    const texts = [...card.querySelectorAll(".text")];
    if (texts.length !== isCut.length) faults.push("is not the face");

    for (const part of card.querySelectorAll(".stack .stack, .text, .icon, .photo, .shape")) {
      const { left, right, bottom } = part.getBoundingClientRect();
      // A text's negative margin is leading, which holds no ink.
      const foot = bottom + Math.min(0, parseFloat(getComputedStyle(part).marginBottom));
      const holder = part.parentElement!.getBoundingClientRect();
      const margin = part.matches(".text") ? LEAST_MARGIN + SLACK : 0;
      const over = Math.max(
        holder.left - left,
        right - Math.min(holder.right, edge.right - margin),
        foot - Math.min(holder.bottom, edge.bottom - margin),
      );
      const isLayer = part.parentElement!.matches(".layers");
      if (over > SLACK && !isLayer)
        faults.push(`"${part.textContent}" overflows by ${over.toFixed(1)}`);
    }

    texts.forEach((text, at) => {
      const leading = parseFloat(getComputedStyle(text).lineHeight);
      const lines = text.getBoundingClientRect().height / leading;
      if (Math.abs(lines - Math.round(lines)) > 0.05)
        faults.push(`"${text.textContent}" shows half a line`);
      const cut =
        text.scrollHeight > text.clientHeight + leading / 2 ||
        text.scrollWidth > text.clientWidth + 1;
      if (cut && !isCut[at]) faults.push(`"${text.textContent}" is cut`);
    });

    for (const link of card.querySelectorAll(".link")) {
      const { height } = link.getBoundingClientRect();
      if (height < 35.9) faults.push(`"${link.textContent}" is a target of ${height}`);
    }

    const inked = [...card.querySelectorAll(".text, .icon, .photo")]
      .map((part) => part.getBoundingClientRect())
      .sort((a, b) => a.top - b.top);
    let reached = edge.top;
    for (const { top, bottom } of [...inked, { top: edge.bottom, bottom: edge.bottom }]) {
      if (hasMore && top - reached > edge.height / 4)
        faults.push(`has an empty band of ${Math.round(top - reached)}`);
      reached = Math.max(reached, bottom);
    }
    return faults.map((fault) => `${name}: ${fault}`);
  });
}

/**
 * Runs in the browser. The contrast of each text with either end of the ground behind it. A ground
 * that lets a photo through is tried on a white one and on a black one.
 */
function contrastsOf(): number[] {
  const partsOf = (color: string) => color.match(/[\d.]+/g)!.map(Number);
  function luminance(parts: number[]): number {
    const [red, green, blue] = parts
      .map((value) => value / 255)
      .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  }
  function groundsOf(element: Element): number[][] {
    if (element.matches(".overlap:has(> .photo, > :not(.link) > .photo:only-child)"))
      return [0, 255].map((level) => [level, level, level]);
    const { backgroundImage, backgroundColor } = getComputedStyle(element);
    const own = backgroundImage.match(/rgba?\([^)]*\)/g) ?? [backgroundColor];
    return own.map(partsOf).flatMap(([red, green, blue, alpha = 1]) => {
      const color = [red, green, blue];
      if (alpha === 1) return [color];
      return groundsOf(element.parentElement!).map((under) =>
        under.map((part, at) => part + (color[at] - part) * alpha),
      );
    });
  }
  return [...document.querySelectorAll(".text")].flatMap((text) => {
    const ink = luminance(partsOf(getComputedStyle(text).color));
    return groundsOf(text)
      .map(luminance)
      .map((ground) => Math.max(ink / ground, ground / ink));
  });
}

/** In these states a face may have nothing more to show. */
const SPARSE = /^(No cache|No calendar|Nothing listed|Empty|Expired)$/;

async function show(page: Page, html: string): Promise<void> {
  await page.setContent(pageOf('<main id="faces"></main>', false));
  await page.evaluate(LOAD_FONTS);
  await page.evaluate((all) => void (document.getElementById("faces")!.innerHTML = all), html);
}

async function measure(page: Page, boxes: Box[], shown: State[]): Promise<string[]> {
  const cases = boxes.flatMap((box) =>
    shown.map((state) => ({ box, state, face: state.face(box) })),
  );
  await show(page, cases.map(({ face, box }) => drawFace(face, box)).join(""));
  const drawn = cases.map(({ box, state, face }) => {
    const texts = nodesOf(face.root).filter((node) => node.is === "text");
    const first = texts.find(({ size, serif }) => serif || size > 12)?.text.slice(0, 12);
    return {
      name: `${state.kind}, ${state.name}, ${box.width}x${box.height}, ${first}`,
      isCut: texts.map(({ cut }) => !!cut),
      hasMore: !SPARSE.test(state.name),
    };
  });
  return page.evaluate(faultsOf, drawn);
}

for (const [platform, boxesAt] of Object.entries(BOXES)) {
  for (const scale of [1, 1.3, 2]) {
    test(`every ${platform} widget fits and fills its box at text scale ${scale}`, async ({
      page,
    }) => {
      expect(await measure(page, boxesAt(scale), states)).toEqual([]);
    });
  }
}

test("all text has a contrast of 4.5, on every sky and photo, and in both themes", async ({
  page,
}) => {
  const boxes = [...Object.values(USUAL_BOXES), androidBox(150, 220, 1), androidBox(320, 220, 1)];
  const faces = boxes.flatMap((box) =>
    states.flatMap(({ face }) => [
      drawFace(face(box), box, "light"),
      drawFace(face(box), box, "dark"),
    ]),
  );
  await page.setContent(pageOf(faces.join(""), false));
  const contrasts = await page.evaluate(contrastsOf);
  expect(contrasts.length).toBeGreaterThan(faces.length);
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});

test("every tinted news widget fits and fills its box", async ({ page }) => {
  const boxes = [1, 2].flatMap(BOXES.iOS).map((box) => ({ ...box, isTinted: true }));
  const news = states.filter(({ kind }) => kind === "latest" || kind === "trending");
  expect(await measure(page, boxes, news)).toEqual([]);
});

test("on an iPhone whose widgets are larger than their box, a small photo reaches both edges", async ({
  page,
}) => {
  const card = { ...USUAL_BOXES.small, width: 169, height: 169 };
  const faces = [SHORT, LONG].map((titles) =>
    freshStates(titled(titles))[0].face(USUAL_BOXES.small),
  );
  await show(page, faces.map((face) => drawFace(face, card)).join(""));
  const [above, behind] = await page
    .locator(".photo")
    .evaluateAll((photos) => photos.map((photo) => photo.getBoundingClientRect().toJSON()));
  expect([above.width, behind.width, behind.height]).toEqual([169, 169, 169]);
  expect(above.height).toBeLessThan(100);
});

test("gaps stay even when a title takes a line less than was estimated", async ({ page }) => {
  const boxes = [USUAL_BOXES.small, androidBox(150, 220, 1), androidBox(320, 220, 1.3)];
  const cases = boxes.flatMap((box) => [true, false].map((hasMore) => ({ box, hasMore })));
  const drawn = cases.map(({ box, hasMore }) => {
    const header = { heading: { names: ["List"], tone: "ink" as const }, notices: [] };
    const layout = listLayout(header, (area) => {
      const rows = [1, 2, 1].map((lines) => ({
        content: column([{ ...unmeasuredText("Title", semiboldFont(13), area), lines }]),
        label: "",
      }));
      return spreadRows(measureRows(rows, area, 4), hasMore);
    });
    return drawFace(fitDesign({ link: "", label: "", layout }, box), box);
  });
  await show(page, drawn.join(""));
  const differences = await page.locator(".card").evaluateAll((cards) =>
    cards.map((card) => {
      const texts = [...card.querySelectorAll(".text")].map((one) => one.getBoundingClientRect());
      const gaps = texts.slice(1).map(({ top }, index) => top - texts[index].bottom);
      return Math.max(...gaps) - Math.min(...gaps);
    }),
  );
  expect(differences).toHaveLength(6);
  expect(Math.max(...differences)).toBeLessThan(2);
});

for (const file of ["expected.json", "local/lehigh-valley.json"]) {
  test(`the real titles in ${file} fit, with their photos`, async ({ page }) => {
    test.skip(!process.env.CORPUS, "CORPUS is not set");
    const titles = corpusTitles(file);
    const real = titles.map((_, index) => freshStates(titled(titles.slice(index, index + 8))));
    const news = real.flatMap((all) => all.slice(0, 2));
    for (const box of Object.values(USUAL_BOXES)) {
      const faces = news.map(({ face }) => nodesOf(face(box).root));
      const pictured = faces.filter((nodes) => nodes.some(({ is }) => is === "image"));
      expect(pictured.length / faces.length).toBeGreaterThanOrEqual(0.95);
    }
    // The browser agrees that whatever was not marked as cut is whole.
    expect(await measure(page, Object.values(USUAL_BOXES), news)).toEqual([]);
    const boxes = [USUAL_BOXES, usualAndroidBoxes()].flatMap(Object.values);
    const some = real.filter((_, index) => index % 10 === 0).flat();
    expect(await measure(page, boxes, some)).toEqual([]);
  });
}

test("the tables of letter widths are those of the fonts", async ({ page }) => {
  await page.setContent(pageOf("", false));
  await page.evaluate(LOAD_FONTS);
  const ascii = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));
  for (const [font, table] of Object.entries({
    "400 1000px inter": widths.INTER,
    "600 1000px inter": widths.INTER_BOLD,
    "400 1000px roboto": widths.ROBOTO,
    "700 1000px roboto": widths.ROBOTO_BOLD,
    [`700 1000px ${HEADLINE_FONT}`]: widths.SOURCE_SERIF,
  })) {
    const measured = await page.evaluate(
      ({ font, letters }) => {
        const context = Object.assign(document.createElement("canvas").getContext("2d")!, { font });
        return letters.map((letter) => Math.round(context.measureText(letter).width / 10));
      },
      { font, letters: [...ascii, ...widths.PUNCTUATION] },
    );
    expect(measured, font).toEqual(table);
  }
});
