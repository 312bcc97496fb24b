// Every way into the app, as one stream of `localnews://` links.
import { Linking } from "react-native";

import { appLink, paths } from "@/src/data/links/appLinks";

import { scheduler } from "../notifications/scheduler";
import { openLink } from "./externalLinks";

/** What a tap on Android's media notification opens. */
const MEDIA_NOTIFICATION = "trackplayer://notification.click";

const fromSystem = (url: string): string =>
  url === MEDIA_NOTIFICATION ? appLink(paths.player) : url;

/** The newsletter's notice leads to a page outside the app. */
function fromNotification(link: string): string {
  if (!link.startsWith("http")) return appLink(link);
  void openLink(link);
  return appLink(paths.news);
}

export async function openingLink(): Promise<string | null> {
  const tapped = scheduler.takeOpeningTap();
  if (tapped) return fromNotification(tapped);
  const url = await Linking.getInitialURL();
  return url && fromSystem(url);
}

export function onLink(listener: (url: string) => void): () => void {
  const links = Linking.addEventListener("url", ({ url }) => listener(fromSystem(url)));
  const stopTaps = scheduler.onTap((link) => listener(fromNotification(link)));
  return () => {
    links.remove();
    stopTaps();
  };
}
