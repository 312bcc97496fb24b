import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** The texts now on any screen: how many copies of each, and whether it has been said. */
const shown = new Map<string, { copies: number; announced: boolean }>();

/** Has a screen reader say `text` once while it is shown, however many screens show it. */
export function useAnnouncement(text: string, inView: boolean): void {
  useEffect(() => {
    const entry = shown.get(text) ?? { copies: 0, announced: false };
    shown.set(text, entry);
    entry.copies++;
    return () => {
      entry.copies--;
      if (entry.copies === 0) shown.delete(text);
    };
  }, [text]);

  useEffect(() => {
    const entry = shown.get(text);
    if (!inView || !entry || entry.announced) return;
    entry.announced = true;
    AccessibilityInfo.announceForAccessibility(text);
  }, [text, inView]);
}
