import type { WidgetSize } from "./boxes";
import type { Face, FaceNode } from "./faces/face";

function pack(_: string, value?: FaceNode): unknown {
  if (value?.is !== "text") return value;
  return [value.text, value.size, value.weight, value.tone, value.lines, value.style];
}

/**
 * Faces as JSON, with each text as a list that the iOS layout unpacks. With their field names,
 * 36 hours of weather would use up a timeline's room and leave none for the days after.
 */
export const packFaces = (faces: Partial<Record<WidgetSize, Face>>): string =>
  JSON.stringify(faces, pack);
