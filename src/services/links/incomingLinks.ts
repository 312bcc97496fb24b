// Every way into the app, as one stream of `localnews://` links.
import { clearInitialURL, getLinkingURL } from "expo-linking";
import { Linking, Platform } from "react-native";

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

/**
 * On iOS React Native reads this from the launch options, which lack it if JavaScript was started
 * before the scene, and repeat it for every later scene. expo-linking keeps the last link opened.
 */
function takeOpeningUrl(): Promise<string | null> | string | null {
  if (Platform.OS !== "ios") return Linking.getInitialURL();
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

export async function openingLink(): Promise<string | null> {
  const url = await takeOpeningUrl();
  const tapped = scheduler.takeOpeningTap();
  if (tapped) return fromNotification(tapped);
  return url && fromSystem(url);
}

export function onLink(listener: (url: string) => void): () => void {
  const links = Linking.addEventListener("url", ({ url }) => {
    // Once handled, it must not open the next scene too.
    clearInitialURL();
    listener(fromSystem(url));
  });
  const stopTaps = scheduler.onTap((link) => listener(fromNotification(link)));
  return () => {
    links.remove();
    stopTaps();
  };
}
