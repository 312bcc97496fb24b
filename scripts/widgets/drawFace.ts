import type { Box } from "@/src/widgets/boxes";
import type { Face } from "@/src/widgets/faces/face";

import { androidHtml } from "./androidHtml";
import { androidTree } from "./androidRuntime";
import { iosHtml } from "./iosHtml";
import { type IosLook, iosTree } from "./iosRuntime";

/** A face as HTML, through the real layout of the platform that the box belongs to. */
export const drawFace = (face: Face, box: Box, look: IosLook = "light"): string =>
  box.redrawsOnTime
    ? iosHtml(iosTree(face, box.size, look), box, look === "tinted")
    : androidHtml(androidTree(face, look === "light" ? "light" : "dark"), box);
