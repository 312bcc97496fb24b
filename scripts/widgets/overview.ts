import { WIDGET_KINDS } from "@/src/widgets/kinds";

import { drawFace } from "./drawFace";
import { div } from "./page";
import { type Column, COLUMNS } from "./sheet";
import type { State } from "./states";

/** Widgets as they stand on a home screen, with no captions. */
function homeScreenOf(states: State[], { boxes, scheme }: Column, background: string): string {
  const rows = states.map(({ face }) =>
    div("stack", { gap: 20 }, boxes.map((box) => drawFace(face(box), box, scheme)).join("")),
  );
  const style = { "flex-direction": "column", "justify-content": "space-evenly", gap: 20 };
  return div("stack", { ...style, padding: 28, background }, rows.join(""));
}

/** One screen: each widget as it is now, on iOS in light and on Android in dark. */
export function overviewOf(states: State[]): string {
  const current = WIDGET_KINDS.flatMap((kind) => states.find((one) => one.kind === kind) ?? []);
  // Android's widgets are taller, so they take two columns. The night sky evens them out.
  const android = [...current, ...states.filter(({ name }) => name === "Night")];
  const half = Math.ceil(android.length / 2);
  const screens = [
    homeScreenOf(current, COLUMNS.ios, "linear-gradient(#7C93B4,#566C8D)"),
    ...[android.slice(0, half), android.slice(half)].map((some) =>
      homeScreenOf(some, COLUMNS.androidDark, "linear-gradient(#3D4A63,#4A5268)"),
    ),
  ];
  return div("stack", {}, screens.join(""));
}
