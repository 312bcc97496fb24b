import { widgetText } from "@/constants/strings/widgets";
import type { Scheme } from "@/constants/theme";
import {
  androidBox,
  type Box,
  iosBoxes,
  USUAL_BOXES,
  usualAndroidBoxes,
} from "@/src/widgets/boxes";

import { drawFace } from "./drawFace";
import { div } from "./page";
import type { State } from "./states";

export type Column = { name: string; boxes: Box[]; scheme: Scheme };

const IPHONE = Object.values(USUAL_BOXES);

export const COLUMNS = {
  ios: { name: "iPhone", boxes: IPHONE, scheme: "light" },
  iosDark: { name: "iPhone, dark", boxes: IPHONE, scheme: "dark" },
  iosTinted: {
    name: "iPhone, tinted",
    boxes: IPHONE.map((box) => ({ ...box, isTinted: true })),
    scheme: "dark",
  },
  iosLarge: {
    name: "iPhone, large text",
    boxes: Object.values(iosBoxes(390, 844, 1.35)),
    scheme: "light",
  },
  androidDark: { name: "Android, dark", boxes: Object.values(usualAndroidBoxes()), scheme: "dark" },
  androidNarrow: {
    name: "Android, narrow",
    boxes: [androidBox(130, 220, 1), androidBox(280, 220, 1)],
    scheme: "light",
  },
  androidWide: {
    name: "Android, wide",
    boxes: [androidBox(180, 220, 1), androidBox(380, 220, 1)],
    scheme: "light",
  },
} satisfies Record<string, Column>;

/** A row for each state and a column for each platform and theme, with both sizes side by side. */
export function sheetOf(states: State[], columns: Column[]): string {
  const height = Math.max(...columns.flatMap(({ boxes }) => boxes.map((box) => box.height)));
  const drawn = columns.map(({ name, boxes, scheme }) => {
    const rows = states.map((state) => {
      const caption = `${widgetText.names[state.kind]} · ${state.name} · ${name}`;
      const cards = boxes.map((box) => drawFace(state.face(box), box, scheme));
      return (
        div("caption", { font: "600 12px inter", color: "#fff", margin: "14px 4px 6px" }, caption) +
        div("stack", { gap: 20, height }, cards.join(""))
      );
    });
    const background = scheme === "light" ? "#5E7494" : "#2F394D";
    return div("column", { background, padding: "8px 24px 24px" }, rows.join(""));
  });
  return div("stack", {}, drawn.join(""));
}
