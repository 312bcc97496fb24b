import { readFileSync } from "node:fs";
import path from "node:path";

import { type AndroidNode, androidTree } from "@/scripts/widgets/androidRuntime";
import { EXAMPLE_NOW, EXAMPLE_CONTEXT, exampleData } from "@/scripts/widgets/example";
import {
  childrenOf,
  EXPO_WIDGETS,
  type IosNode,
  iosTree,
  modifierOf,
  renderIos,
} from "@/scripts/widgets/iosRuntime";
import { statesOf } from "@/scripts/widgets/states";
import earlierProps from "@/test/fixtures/iosWidgetProps-1.1.0.json";

import { androidBox, iosBoxes, USUAL_BOXES } from "../boxes";
import { faceColors } from "../faces/colors";
import { contentOf, nodesOf, type StackNode } from "../faces/face";
import { timelineOf } from "../timeline";
import { iosTimeline } from "./iosProps";

const states = statesOf(exampleData(), EXAMPLE_NOW, EXAMPLE_CONTEXT);
const IOS_BOXES = [USUAL_BOXES, iosBoxes(0, 0, 2)].flatMap(({ small, medium }) => [small, medium]);
const ANDROID_BOXES = [androidBox(109, 115, 2), androidBox(158, 158, 1), androidBox(338, 276, 1)];
const BOXES = [...IOS_BOXES, ...ANDROID_BOXES];

const swift = readFileSync(path.join(EXPO_WIDGETS, "ios/Widgets/DynamicView.swift"), "utf8");
const DRAWABLE = [...swift.matchAll(/case "(\w+)":/g)].map(([, name]) => name);

const REGISTERED = [
  "ios/Widgets/WidgetModifiers.swift",
  "../@expo/ui/ios/Modifiers/ViewModifierRegistry.swift",
].flatMap((file) => {
  const source = readFileSync(path.join(EXPO_WIDGETS, file), "utf8");
  return [...source.matchAll(/(?:register\(|case )"(\w+)"/g)].map(([, name]) => name);
});

const iosNodes = (node: IosNode): IosNode[] => [node, ...childrenOf(node).flatMap(iosNodes)];
const androidNodes = (node: AndroidNode): AndroidNode[] => [
  node,
  ...(node.children ?? []).flatMap(androidNodes),
];
const iosText = (tree: IosNode): string[] =>
  iosNodes(tree).flatMap(({ props }) => props.text ?? []);

function luminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const value = parseInt(color.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string): number {
  const [darker, lighter] = [one, other].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

/** What a white photo and a black one become under each end of the shade behind the words. */
function shadedPhotos(root: StackNode): string[] {
  const stacks = root.children.filter((child) => nodesOf(child).some(({ is }) => is === "text"));
  const shades = stacks.flatMap((stack) => ("shade" in stack && stack.shade) || "#00000000");
  return shades.flatMap((shade) => {
    const [red, green, blue, alpha] = [1, 3, 5, 7].map((at) =>
      parseInt(shade.slice(at, at + 2), 16),
    );
    const over = (photo: number) =>
      [red, green, blue].map((part) => Math.round(photo + ((part - photo) * alpha) / 255));
    return [0, 255].map((photo) => `#${Buffer.from(over(photo)).toString("hex")}`);
  });
}

describe.each(states)("$kind: $name", (state) => {
  test("iOS draws the face's text and links, with drawable nodes only", () => {
    for (const box of IOS_BOXES) {
      for (const look of ["light", "dark", "tinted"] as const) {
        const face = state.face(box);
        const tree = iosTree(face, box.size, look);
        const nodes = iosNodes(tree);
        const links = [
          modifierOf(tree, "widgetURL")?.url,
          ...nodes.flatMap(({ props }) => props.destination ?? []),
        ];
        expect({ text: iosText(tree), links }).toEqual(contentOf(face));
        expect(nodes.filter(({ type }) => !DRAWABLE.includes(type))).toEqual([]);
        const modifiers = nodes.flatMap(({ props }) => props.modifiers ?? []);
        expect(modifiers.filter(({ $type }) => !REGISTERED.includes($type))).toEqual([]);
        expect(modifiers.map(({ $type }) => $type)).not.toContain("widgetAccentedRenderingMode");
        expect(modifierOf(tree, "containerBackground")).toBeDefined();
        if (box.size === "small") expect(links).toHaveLength(1);
      }
    }
  });

  test("Android draws the face's text and links, and labels each target", () => {
    for (const box of ANDROID_BOXES) {
      for (const scheme of ["light", "dark"] as const) {
        const face = state.face(box);
        const all = androidNodes(androidTree(face, scheme)).map(({ props }) => props);
        const targets = all.filter(({ clickAction }) => clickAction === "OPEN_URI");
        expect({
          text: all.flatMap(({ text }) => text ?? []),
          links: targets.map(({ clickActionData }) => clickActionData.uri),
        }).toEqual(contentOf(face));
        expect(targets.filter(({ accessibilityLabel }) => !accessibilityLabel)).toEqual([]);
      }
    }
  });

  test("text is at least 11 points, with a contrast of 4.5 in both themes", () => {
    for (const { root, backdrop } of BOXES.map(state.face)) {
      const texts = nodesOf(root).filter((node) => node.is === "text");
      expect(Math.min(...texts.map(({ size }) => size))).toBeGreaterThanOrEqual(11);
      for (const scheme of ["light", "dark"] as const) {
        const { background, tones } = faceColors(backdrop, scheme);
        const grounds = root.photoBehind ? shadedPhotos(root) : background;
        const ratios = texts.flatMap(({ tone }) =>
          (tone === "onPill" ? [tones.pill] : grounds).map((ground) =>
            contrast(tones[tone], ground),
          ),
        );
        expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
      }
    }
  });
});

const stateOf = (kind: string, name: string) =>
  states.find((state) => state.kind === kind && state.name === name)!;

test("the states whose contrast is checked have every sky", () => {
  const backdrops = new Set(states.map(({ face }) => face(USUAL_BOXES.small).backdrop));
  expect([...backdrops].sort()).toEqual(["card", "day", "night", "overcast"]);
});

test.each(["latest", "trending"] as const)("tinted, %s has no photo or filled shape", (kind) => {
  const record = { current: exampleData()[kind], since: EXAMPLE_NOW };
  const entries = timelineOf(kind, record, EXAMPLE_NOW, USUAL_BOXES, EXAMPLE_CONTEXT);
  const [{ props }] = iosTimeline(entries, "file:///widgets/");
  for (const size of ["small", "medium"] as const) {
    const photos = iosNodes(renderIos(props, size)).flatMap((node) => node.props.uiImage ?? []);
    expect(photos[0]).toMatch(/^file:\/\/\/widgets\/\d-\w+\.jpg$/);
    const tinted = iosNodes(renderIos(props, size, "tinted"));
    expect(tinted.filter((node) => node.props.uiImage || modifierOf(node, "background"))).toEqual(
      [],
    );
  }
});

test("TalkBack hears Weather's hours and days, which are not links, once", () => {
  const tree = androidTree(stateOf("weather", "Fresh").face(androidBox(320, 220, 1)));
  // The library sets the outermost element's label on its container, and again on its click area.
  expect(tree.props.accessibilityLabel).toBeUndefined();
  const labels = androidNodes(tree).flatMap(({ props }) => props.accessibilityLabel ?? []);
  expect(labels).toHaveLength(1);
  const label = labels[0].replaceAll("\u00a0", " ");
  expect(label).toMatch(/^Weather\. Wed 1 PM, 46 degrees, Partly cloudy, Rain likely from 3 PM/);
  expect(label).toContain(". 3 PM, 44 degrees, Rain, 60% chance. ");
  expect(label).toContain(". Sunset, 4:28 PM. ");
  expect(label).toContain(". Thursday, Partly cloudy, high 41 degrees, low 28 degrees");
});

test("VoiceOver hears a small face as one sentence, with every event in it", () => {
  const tree = iosTree(stateOf("events", "Fresh").face(USUAL_BOXES.small), "small");
  expect(modifierOf(tree, "accessibilityLabel")?.label.replaceAll("\u00a0", " ")).toBe(
    "Community Events. 2 today. Winter farmers market. Now, until 2 PM. Town Green. " +
      "Teen chess club and open play. Today 4 PM. Main Library",
  );
});

test("Android scales a photo in its own shape, and then crops it", () => {
  const tree = androidTree(stateOf("latest", "Fresh").face(androidBox(130, 276, 1)));
  const { props } = androidNodes(tree).find(({ type }) => type === "ImageWidget")!;
  expect(props.imageWidth / props.imageHeight).toBeCloseTo(3 / 2);
  expect(props.imageHeight).toBeGreaterThanOrEqual(props.height);
  expect(props.resizeMode).toBe("cover");
});

test("on iOS a headline may shrink a tenth rather than be cut, and 11-point text may not", () => {
  const texts = iosNodes(iosTree(stateOf("latest", "Fresh").face(USUAL_BOXES.small), "small"))
    .filter(({ type }) => type === "TextView")
    .map((node) => [
      modifierOf(node, "font")?.design,
      modifierOf(node, "minimumScaleFactor")?.factor,
    ]);
  expect(texts).toEqual([
    ["serif", 0.9],
    ["default", undefined],
    ["default", undefined],
  ]);
});

test("on iOS a row with a least height does not shrink to it", () => {
  const tree = iosTree(stateOf("latest", "Fresh").face(USUAL_BOXES.medium), "medium");
  const rows = iosNodes(tree)
    .map(({ props }) => props.modifiers ?? [])
    .filter((modifiers) => modifiers.some(({ minHeight }) => minHeight === 36));
  expect(rows.map((all) => all.slice(1, 3).map(({ $type }) => $type))).toEqual(
    Array(2).fill(["frame", "fixedSize"]),
  );
});

test.each(earlierProps)("iOS draws the $kind faces that 1.1.0 published", (entry) => {
  for (const size of ["small", "medium"] as const) {
    expect(iosText(renderIos(entry.props, size))).toEqual(entry[size]);
  }
});

test.each([
  ["a placeholder's", {}],
  ["older", { version: 1, json: "{}" }],
  ["newer", { version: 3, json: "{}" }],
  ["cut-off", { version: 2, json: '{"faces":' }],
  ["faceless", { version: 2, json: '{"faces":{}}' }],
])("iOS answers %s props with the words that ask for the app", (_, props) => {
  for (const size of ["small", "medium"] as const) {
    const tree = renderIos(props, size);
    expect(iosText(tree)).toEqual(["Open the app to load"]);
    expect(modifierOf(tree, "containerBackground")).toBeDefined();
  }
});
