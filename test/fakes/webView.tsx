// react-native-webview as its native side behaves, on a phone whose JavaScript thread is busy.
import { useState } from "react";
import { Platform, View } from "react-native";

export function WebView(props) {
  const { html, baseUrl = "about:blank" } = props.source;
  const [pageUrl, fragment] = baseUrl.split("#");
  const mayLoad = (url) => props.onShouldStartLoadWithRequest({ url });
  // Only iOS asks before the first page.
  const [url, setUrl] = useState(Platform.OS === "android" || mayLoad(baseUrl) ? baseUrl : "");
  const [isAlive, setAlive] = useState(true);

  function tapLink(text) {
    const [, href, attributes] = new RegExp(`<a [^>]*?href="([^"]*)"([^>]*)>${text}`).exec(html);
    const address = href.replaceAll("&amp;", "&");
    const target = address.startsWith("#") ? pageUrl + address : address;
    const wantsWindow = !attributes.includes("_self") && html.includes('<base target="_blank">');
    const hasWindows = Platform.OS === "ios" || props.setSupportMultipleWindows !== false;
    if (wantsWindow && hasWindows) props.onOpenWindow({ nativeEvent: { targetUrl: target } });
    // Android stops waiting for an answer after 250 ms, and loads the address.
    else if (mayLoad(target) || Platform.OS === "android") setUrl(target);
  }

  // New HTML is a new load, which starts at the top or at the element that its address names.
  const [scrolled, setScrolled] = useState();
  const openedAt = new RegExp(`id="${fragment}"[^>]*top: (\\d+)px`).exec(html)?.[1];
  const offset = scrolled?.html === html ? scrolled.y : Number(openedAt ?? 0);

  function scrollTo(y) {
    setScrolled({ html, y });
    props.onScroll?.({ nativeEvent: { contentOffset: { x: 0, y } } });
  }

  function endProcess() {
    setAlive(false);
    const event = Platform.OS === "ios" ? "onContentProcessDidTerminate" : "onRenderProcessGone";
    props[event]?.({ nativeEvent: {} });
  }

  const page = isAlive && url.startsWith(pageUrl) ? html : "";
  return (
    <View testID="web-view" webView={{ props, page, url, offset, scrollTo, tapLink, endProcess }} />
  );
}
