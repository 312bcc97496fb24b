import { readFileSync } from "node:fs";
import path from "node:path";

import { ICON_FONT } from "@/constants/icons";
import { palettes } from "@/constants/theme";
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

import { androidBox, iosBoxes, USUAL_BOXES } from "../boxes";
import { contentOf, nodesOf } from "../faces/face";

const states = statesOf(exampleData(), EXAMPLE_NOW, EXAMPLE_CONTEXT);
const IOS_BOXES = [USUAL_BOXES, iosBoxes(0, 0, 2)].flatMap(({ small, medium }) => [small, medium]);
const ANDROID_BOXES = [androidBox(109, 115, 2), androidBox(158, 158, 1), androidBox(338, 276, 1)];
const BOXES = [...IOS_BOXES, ...ANDROID_BOXES];

const swift = readFileSync(path.join(EXPO_WIDGETS, "ios/Widgets/DynamicView.swift"), "utf8");
const DRAWABLE = [...swift.matchAll(/case "(\w+)":/g)].map(([, name]) => name);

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

describe.each(states)("$kind: $name", (state) => {
  test("iOS draws the face's text and links, with drawable nodes only", () => {
    for (const box of BOXES) {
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
        expect(modifierOf(tree, "containerBackground")).toBeDefined();
        if (box.size === "small") expect(links).toHaveLength(1);
      }
    }
  });

  test("Android draws the face's text and links, and labels each target", () => {
    for (const box of BOXES) {
      for (const scheme of ["light", "dark"] as const) {
        const face = state.face(box);
        const all = androidNodes(androidTree(face, scheme)).map(({ props }) => props);
        const targets = all.filter(({ clickAction }) => clickAction === "OPEN_URI");
        expect({
          text: all.flatMap(({ text, fontFamily }) =>
            fontFamily === ICON_FONT ? [] : (text ?? []),
          ),
          links: targets.map(({ clickActionData }) => clickActionData.uri),
        }).toEqual(contentOf(face));
        expect(targets.filter(({ accessibilityLabel }) => !accessibilityLabel)).toEqual([]);
      }
    }
  });

  test("text is at least 11 points, with a contrast of 4.5 in both themes", () => {
    for (const node of BOXES.flatMap((box) => nodesOf(state.face(box).root))) {
      if (node.is !== "text") continue;
      expect(node.size).toBeGreaterThanOrEqual(11);
      for (const colors of Object.values(palettes)) {
        expect(contrast(colors[node.tone], colors.card)).toBeGreaterThanOrEqual(4.5);
      }
    }
  });
});

test.each([
  ["a placeholder's", {}],
  ["older", { version: 0, json: "{}" }],
  ["newer", { version: 2, json: "{}" }],
  ["cut-off", { version: 1, json: '{"faces":' }],
  ["faceless", { version: 1, json: '{"faces":{}}' }],
])("iOS answers %s props with the words that ask for the app", (_, props) => {
  for (const size of ["small", "medium"] as const) {
    const tree = renderIos(props, size);
    expect(iosText(tree)).toEqual(["Open the app to load"]);
    expect(modifierOf(tree, "containerBackground")).toBeDefined();
  }
});
