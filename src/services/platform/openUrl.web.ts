import { Linking } from "react-native";

/** Opens a new tab with no referrer and no way back. Gives false if the browser blocked it. */
export async function openURL(address: string): Promise<unknown> {
  if (!address.startsWith("http")) return Linking.openURL(address);
  // Asked for `noreferrer` itself, `window.open` would give null even when it worked.
  const tab = window.open();
  if (!tab) return false;
  tab.opener = null;
  Object.assign(tab.document.createElement("a"), { href: address, rel: "noreferrer" }).click();
  return true;
}
