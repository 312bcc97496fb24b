import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { WebView } from "react-native-webview";

import { pageOpenedAt } from "@/src/data/news/readerPage";

export type PageProps = {
  html: string;
  title: string;
  background: string;
  /** A link that leaves the page was tapped. */
  onLink: (address: string) => void;
};

/**
 * The page's own address, which is never requested. Without one, iOS garbles a footnote's link. It
 * is not HTTPS, so that the development server's pictures are not blocked as mixed content.
 */
const PAGE_URL = "http://reader.invalid/";

/** Shows the page and nothing else. New `html`, as after a correction, opens at the same place. */
const PageView = ({ html, background, onLink }: PageProps): ReactElement => {
  const scrollOffset = useRef(0);
  const [loaded, setLoaded] = useState({ html, offset: 0, count: 0 });
  const reload = (): void =>
    setLoaded({ html, offset: scrollOffset.current, count: loaded.count + 1 });
  const reloadIfChanged = useEffectEvent(() => html !== loaded.html && reload());
  useEffect(() => void reloadIfChanged(), [html]);
  const page = pageOpenedAt(loaded.html, loaded.offset);
  return (
    <WebView
      // A new key forces a reload. The same view could treat a changed fragment as only a scroll.
      key={loaded.count}
      source={{ html: page.html, baseUrl: PAGE_URL + page.fragment }}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      // An address that is not on this list would be opened by the library, whatever its scheme.
      originWhitelist={["*"]}
      // Links open as new windows, because Android follows a normal link unless JavaScript refuses
      // it within 250 ms.
      onOpenWindow={({ nativeEvent }) => onLink(nativeEvent.targetUrl)}
      onShouldStartLoadWithRequest={({ url }) => url.split("#")[0] === PAGE_URL}
      // Once the system has ended a web view's process, it stays blank until it is replaced.
      onContentProcessDidTerminate={reload}
      onRenderProcessGone={reload}
      javaScriptEnabled={false}
      thirdPartyCookiesEnabled={false}
      allowsLinkPreview={false}
      decelerationRate={0.998}
      incognito
      // The page is already sized for the system's text size.
      textZoom={100}
      style={{ backgroundColor: background }}
    />
  );
};

export default PageView;
