import { CodeGenerator } from "expo/config-plugins";

/** Adds lines to one of the template's source files, once. Throws if the template has lost the anchor. */
export const insertAfter = (source: string, anchor: RegExp, tag: string, lines: string): string =>
  CodeGenerator.mergeContents({ src: source, newSrc: lines, tag, anchor, offset: 1, comment: "//" })
    .contents;
