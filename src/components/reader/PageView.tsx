import { type ReactElement, useState } from "react";
import { WebView } from "react-native-webview";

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

/** Shows the page and nothing else. */
const PageView = ({ html, background, onLink }: PageProps): ReactElement => {
  // Once the system has ended a web view's process, it stays blank until it is replaced.
  const [generation, setGeneration] = useState(0);
  const remount = (): void => setGeneration((count) => count + 1);
  return (
    <WebView
      key={generation}
      source={{ html, baseUrl: PAGE_URL }}
      // An address that is not on this list would be opened by the library, whatever its scheme.
      originWhitelist={["*"]}
      // Links ask for a new window, since Android loads whatever is not refused within 250 ms.
      onOpenWindow={({ nativeEvent }) => onLink(nativeEvent.targetUrl)}
      onShouldStartLoadWithRequest={({ url }) => url.split("#")[0] === PAGE_URL}
      onContentProcessDidTerminate={remount}
      onRenderProcessGone={remount}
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
