import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";

import type { PageProps } from "./PageView";

const PAGE_URL = "about:srcdoc";

/** A bare fragment would be resolved against the app's address. */
const withJumpLinks = (html: string): string =>
  html.replaceAll('<a href="#', `<a href="${PAGE_URL}#`);

/** The frame runs no scripts. It shares our origin, so we can catch clicks and update its text. */
const PageView = ({ html, title, background, onLink }: PageProps): ReactElement => {
  const [frame, setFrame] = useState<HTMLIFrameElement | null>(null);
  const [firstHtml] = useState(html);
  const shownHtml = useRef(html);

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
      if (!page?.URL.startsWith(PAGE_URL) || page.readyState === "loading") {
        request = requestAnimationFrame(listen);
        return;
      }
      page.addEventListener("click", listener);
      // Only the text is replaced, since loading the frame again would lose the reader's place.
      if (html === shownHtml.current) return;
      shownHtml.current = html;
      const corrected = new DOMParser().parseFromString(withJumpLinks(html), "text/html");
      page.body.replaceChildren(...corrected.body.childNodes);
    });
    return () => {
      cancelAnimationFrame(request);
      page?.removeEventListener("click", listener);
    };
  }, [frame, html]);

  return (
    <iframe
      ref={setFrame}
      title={title}
      srcDoc={withJumpLinks(firstHtml)}
      sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      referrerPolicy="no-referrer"
      style={{ flex: 1, border: 0, background }}
    />
  );
};

export default PageView;
