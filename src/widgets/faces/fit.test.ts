import fc from "fast-check";

import { EXAMPLE_CONTEXT, EXAMPLE_NOW, exampleData } from "@/scripts/widgets/example";
import { statesOf } from "@/scripts/widgets/states";

import { androidBox, iosBoxes, IPHONE_SIZES } from "../boxes";
import { heightOf, nodesOf } from "./face";

const scales = fc.constantFrom(0.8, 1, 1.15, 1.35, 1.5, 2, 3.1);
const boxes = fc.oneof(
  fc
    .tuple(
      fc.constantFrom(...IPHONE_SIZES),
      scales,
      fc.constantFrom("small", "medium"),
      fc.boolean(),
    )
    .map(([phone, scale, size, isTinted]) => ({
      ...iosBoxes(phone.screenWidth, phone.screenHeight, scale)[size],
      isTinted,
    })),
  fc
    .tuple(fc.integer({ min: 40, max: 700 }), fc.integer({ min: 40, max: 400 }), scales)
    .map((size) => androidBox(...size)),
);
const words = fc.constantFrom(
  "a",
  "the",
  "Council",
  "WWWWWW",
  "Rakennusvalvontaviranomainen",
  "市議会",
  "🎉",
);
const titles = fc
  .array(words, { minLength: 1, maxLength: 40, size: "medium" })
  .map((all) => all.join(" "));

test("in any box, with any titles, every state has a face that keeps within its height", () => {
  fc.assert(
    fc.property(boxes, fc.array(titles, { minLength: 4 }), fc.boolean(), (box, texts, isAway) => {
      const data = exampleData();
      const { latest, trending, events, meetings } = data;
      [...latest.stories, ...trending.stories, ...events.events, ...meetings.events].forEach(
        (item, index) => (item.title = texts[index % texts.length]),
      );
      const clock = { ...EXAMPLE_CONTEXT.clock, ...(isAway && { phoneZone: "Asia/Tokyo" }) };
      const context = { ...EXAMPLE_CONTEXT, clock, newsroomName: texts[0], cityName: texts[1] };
      const faults = statesOf(data, EXAMPLE_NOW, context).filter(({ face }) => {
        const { root } = face(box);
        const targets = nodesOf(root).filter((node) => "link" in node && node.link);
        return !(heightOf(root) <= box.height + 1) || targets.some((one) => heightOf(one) < 36);
      });
      expect(faults.map(({ kind, name }) => `${kind}, ${name}`)).toEqual([]);
    }),
    { seed: 20270106, numRuns: 120 },
  );
});
