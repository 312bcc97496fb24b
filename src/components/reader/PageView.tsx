import type { ReactElement } from "react";
import { WebView } from "react-native-webview";

import { openLink } from "@/src/services/links/externalLinks";

export type PageProps = { html: string; title: string; background: string };

/** Shows the page and nothing else: every link opens outside the reader. */
const PageView = ({ html, background }: PageProps): ReactElement => (
  <WebView
    source={{ html }}
    // An address that is not on this list would be opened by the library, whatever its scheme.
    originWhitelist={["*"]}
    onShouldStartLoadWithRequest={({ url }) => {
      if (url === "about:blank") return true;
      void openLink(url);
      return false;
    }}
    onOpenWindow={({ nativeEvent }) => openLink(nativeEvent.targetUrl)}
    setSupportMultipleWindows={false}
    javaScriptEnabled={false}
    thirdPartyCookiesEnabled={false}
    allowsLinkPreview={false}
    incognito
    // The page is already sized for the system's text size.
    textZoom={100}
    style={{ backgroundColor: background }}
  />
);

export default PageView;
