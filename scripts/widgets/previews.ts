import path from "node:path";

import { usualAndroidBoxes } from "@/src/widgets/boxes";

import { drawFace } from "./drawFace";
import { EXAMPLE_CONTEXT, EXAMPLE_NOW, exampleData } from "./example";
import { div } from "./page";
import type { Picture } from "./photograph";
import { ROOT } from "./root";
import { type Column, COLUMNS } from "./sheet";
import { type State, statesOf } from "./states";

/** Widgets as they stand on a home screen, with no captions. */
function homeScreenOf(states: State[], { boxes, scheme }: Column, background: string): string {
  const rows = states.map(({ face }) =>
    div("stack", { gap: 20 }, boxes.map((box) => drawFace(face(box), box, scheme)).join("")),
  );
  const style = { "flex-direction": "column", "justify-content": "space-between", gap: 20 };
  return div("stack", { ...style, padding: 28, background }, rows.join(""));
}

/** The committed pictures: one for each widget in Android's picker, and one for the docs. */
export function previews(): Picture[] {
  const states = statesOf(exampleData(), EXAMPLE_NOW, EXAMPLE_CONTEXT);
  const fresh = states.filter(({ name }) => name === "Fresh");
  const night = states.filter(({ name }) => name === "Night");
  const box = usualAndroidBoxes().medium;
  const android = [fresh[0], fresh[1], fresh[2], ...night];
  const screens =
    homeScreenOf(fresh, COLUMNS.ios, "linear-gradient(#7C93B4,#566C8D)") +
    homeScreenOf(android, COLUMNS.androidDark, "linear-gradient(#3D4A63,#4A5268)");
  // Every city's app shows these, so they carry no city's or newsroom's name.
  const anywhere = { ...EXAMPLE_CONTEXT, newsroomName: "Local News" };
  return [
    ...statesOf(exampleData(), EXAMPLE_NOW, anywhere)
      .filter(({ name }) => name === "Fresh")
      .map(({ kind, face }) => ({
        file: path.join(ROOT, `assets/widgets/${kind}.png`),
        html: drawFace(face(box), box),
        scale: 2,
      })),
    {
      file: path.join(ROOT, "docs/images/widgets.png"),
      html: div("stack", {}, screens),
      scale: 1.5,
    },
  ];
}
