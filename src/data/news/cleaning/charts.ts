// A chart service's script draws into an empty box. The reader runs no scripts, so it shows a link.
import { webAddress } from "../../network/address";
import { isPictureFile } from "../pictureIdentity";
import type { Attributes } from "./readHtml";

/** The page of the chart that a box names, if it names one. */
export function chartAddress(attributes: Attributes): string | undefined {
  const source = attributes["data-src"] ?? attributes["data-pym-src"];
  const id = attributes["data-id"];
  if (id && attributes.class?.includes("infogram-embed")) {
    return webAddress(id, "https://infogram.com/");
  }
  if (!source) return undefined;
  if (attributes.class?.includes("flourish-embed")) {
    return webAddress(source, "https://public.flourish.studio/");
  }
  // Galleries use `data-src` too, for a slide's picture or name.
  return isPictureFile(source) ? undefined : webAddress(source.replace(/^\/\//, "https://"));
}
