import { type ReactElement, useEffect, useEffectEvent, useState } from "react";

import type { PageProps } from "./PageView";

const PAGE_URL = "about:srcdoc";

/** The frame runs no scripts. It shares our origin only so that we can hear its links. */
const PageView = ({ html, title, background, onLink }: PageProps): ReactElement => {
  const [frame, setFrame] = useState<HTMLIFrameElement | null>(null);

  const followLink = useEffectEvent((event: MouseEvent) => {
    const link = (event.target as Element).closest("a");
    const address = link?.getAttribute("href");
    if (!link || !address) return;
    event.preventDefault();
    if (!address.startsWith(PAGE_URL)) return onLink(address);
    // Replacing keeps the jump out of the history that Back goes through.
    link.ownerDocument.location.replace(address);
  });

  useEffect(() => {
    // The frame's own load event waits for every picture, and links can be tapped before then.
    let page: Document | null | undefined;
    const listener = (event: MouseEvent): void => followLink(event);
    let request = requestAnimationFrame(function listen() {
      page = frame?.contentDocument;
      if (page?.URL.startsWith(PAGE_URL)) page.addEventListener("click", listener);
      else request = requestAnimationFrame(listen);
    });
    return () => {
      cancelAnimationFrame(request);
      page?.removeEventListener("click", listener);
    };
  }, [frame]);

  return (
    <iframe
      key={html}
      ref={setFrame}
      title={title}
      // A bare fragment would be resolved against the app's address.
      srcDoc={html.replaceAll('<a href="#', `<a href="${PAGE_URL}#`)}
      sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      referrerPolicy="no-referrer"
      style={{ flex: 1, border: 0, background }}
    />
  );
};

export default PageView;
