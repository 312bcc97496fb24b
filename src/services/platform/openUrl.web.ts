import { Linking } from "react-native";

/** Opens a new tab with no referrer or `opener`. Gives false if the browser blocked it. */
export async function openURL(address: string): Promise<unknown> {
  if (!address.startsWith("http")) return Linking.openURL(address);
  // With `noreferrer`, `window.open` always gives null, so a link is clicked in a blank tab.
  const tab = window.open();
  if (!tab) return false;
  tab.opener = null;
  Object.assign(tab.document.createElement("a"), { href: address, rel: "noreferrer" }).click();
  return true;
}
