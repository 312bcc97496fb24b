import { widgetText } from "@/constants/strings/widgets";
import { androidBox, type Boxes, iosBoxes, USUAL_BOXES } from "@/src/widgets/boxes";

import { drawFace } from "./drawFace";
import type { IosLook } from "./iosRuntime";
import { div } from "./page";
import type { State } from "./states";

export type Column = { name: string; boxes: Boxes; look: IosLook };

export const ANDROID_BOXES: Boxes = {
  small: androidBox(158, 158, 1),
  medium: androidBox(338, 158, 1),
};

export const COLUMNS: Column[] = [
  { name: "iOS", boxes: USUAL_BOXES, look: "light" },
  { name: "iOS dark", boxes: USUAL_BOXES, look: "dark" },
  { name: "Android", boxes: ANDROID_BOXES, look: "light" },
  { name: "Android dark", boxes: ANDROID_BOXES, look: "dark" },
  { name: "iOS tinted", boxes: USUAL_BOXES, look: "tinted" },
  { name: "iOS large text", boxes: iosBoxes(390, 844, 1.3), look: "light" },
];

/** A row for each state and a column for each platform and theme, with both sizes side by side. */
export function sheetOf(states: State[], columns: Column[]): string {
  const drawn = columns.map(({ name, boxes, look }) => {
    const rows = states.map((state) => {
      const caption = `${widgetText.names[state.kind]} · ${state.name} · ${name}`;
      const cards = [boxes.small, boxes.medium].map((box) => drawFace(state.face(box), box, look));
      return (
        div("caption", { font: "600 12px inter", color: "#fff", margin: "14px 4px 6px" }, caption) +
        div("stack", { gap: 22 }, cards.join(""))
      );
    });
    const background = look === "light" ? "#5E7494" : "#2F394D";
    return div("column", { background, padding: "8px 24px 24px" }, rows.join(""));
  });
  return div("stack", {}, drawn.join(""));
}
