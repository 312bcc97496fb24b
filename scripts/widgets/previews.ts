import path from "node:path";

import { usualAndroidBoxes } from "@/src/widgets/boxes";

import { drawFace } from "./drawFace";
import { EXAMPLE_CONTEXT, EXAMPLE_NOW, exampleData } from "./example";
import { overviewOf } from "./overview";
import type { Picture } from "./photograph";
import { ROOT } from "./root";
import { statesOf } from "./states";

/** The committed pictures: one for each widget in Android's picker, and one for the docs. */
export function previews(): Picture[] {
  const states = statesOf(exampleData(), EXAMPLE_NOW, EXAMPLE_CONTEXT);
  const box = usualAndroidBoxes().medium;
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
      html: overviewOf(states),
      scale: 1.5,
    },
  ];
}
