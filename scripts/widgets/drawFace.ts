import type { Scheme } from "@/constants/theme";
import type { Box } from "@/src/widgets/boxes";
import type { Face } from "@/src/widgets/faces/face";

import { androidHtml } from "./androidHtml";
import { androidTree } from "./androidRuntime";
import { iosHtml } from "./iosHtml";
import { iosTree } from "./iosRuntime";

/** A face as HTML, through the real layout of the platform that the box belongs to. */
export const drawFace = (face: Face, box: Box, scheme: Scheme = "light"): string =>
  box.platform === "ios"
    ? iosHtml(iosTree(face, box.size, box.isTinted ? "tinted" : scheme), box)
    : androidHtml(androidTree(face, scheme), box);
