import path from "node:path";

import { drawFace } from "./drawFace";
import { EXAMPLE_NOW, EXAMPLE_SETTING, exampleData } from "./example";
import type { Picture } from "./photograph";
import { ROOT } from "./root";
import { ANDROID_BOXES, COLUMNS, sheetOf } from "./sheet";
import { statesOf } from "./states";

/** The committed pictures: one for each widget in Android's picker, and one for the docs. */
export function previews(): Picture[] {
  const states = statesOf(exampleData(), EXAMPLE_NOW, EXAMPLE_SETTING);
  const fresh = states.filter(({ name }) => name === "Fresh");
  const box = ANDROID_BOXES.medium;
  return [
    ...fresh.map(({ kind, face }) => ({
      file: path.join(ROOT, `assets/widgets/${kind}.png`),
      html: drawFace(face(box), box),
      scale: 2,
    })),
    {
      file: path.join(ROOT, "docs/images/widgets.png"),
      html: sheetOf(fresh, [COLUMNS[0], COLUMNS[3]]),
      scale: 1.5,
    },
  ];
}
