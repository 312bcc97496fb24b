// Every way into the app, as one stream of `localnews://` links.
import { clearInitialURL, getLinkingURL } from "expo-linking";
import { AppState, Linking, Platform } from "react-native";

import { appLink, paths } from "@/src/data/links/appLinks";

import { scheduler } from "../notifications/scheduler";
import { openLink } from "./externalLinks";

/** What a tap on Android's media notification opens. */
const MEDIA_NOTIFICATION = "trackplayer://notification.click";

const fromSystem = (url: string): string =>
  url === MEDIA_NOTIFICATION ? appLink(paths.player) : url;

/** The newsletter's notification leads to a page outside the app. */
function fromNotification(link: string): string {
  if (!link.startsWith("http")) return appLink(link);
  void openLink(link);
  return appLink(paths.news);
}

/**
 * On iOS React Native reads this from the launch options, which lack it if JavaScript was started
 * before the scene, and repeat it for every later scene. expo-linking keeps the last link opened.
 */
const readOpeningUrl = (): Promise<string | null> | string | null =>
  Platform.OS === "ios" ? getLinkingURL() : Linking.getInitialURL();

/** Once handled, a link or a notification's tap must not open the next screen too. */
function clearLastLink(): void {
  clearInitialURL();
  scheduler.clearLastTap();
}

export async function openingLink(): Promise<string | null> {
  const url = await readOpeningUrl();
  const tapped = scheduler.lastTap();
  clearLastLink();
  if (tapped) return fromNotification(tapped);
  return url && fromSystem(url);
}

export function onLink(listener: (url: string) => void): () => void {
  let hasHeardLink = false;
  // When iOS has discarded a scene, its navigator still receives the next scene's link. So the link
  // is cleared only once the app is active, by when the old navigator is unmounted.
  function clearIfActive(): void {
    if (!hasHeardLink || AppState.currentState !== "active") return;
    hasHeardLink = false;
    clearLastLink();
  }
  function open(url: string): void {
    hasHeardLink = true;
    clearIfActive();
    listener(url);
  }
  const states = AppState.addEventListener("change", clearIfActive);
  const links = Linking.addEventListener("url", ({ url }) => open(fromSystem(url)));
  const stopTaps = scheduler.onTap((link) => open(fromNotification(link)));
  return () => {
    states.remove();
    links.remove();
    stopTaps();
  };
}
