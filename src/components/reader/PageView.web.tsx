import type { ReactElement } from "react";

import type { PageProps } from "./PageView";

const PageView = ({ html, title, background }: PageProps): ReactElement => (
  <iframe
    title={title}
    srcDoc={html}
    sandbox="allow-popups allow-popups-to-escape-sandbox"
    referrerPolicy="no-referrer"
    style={{ flex: 1, border: 0, background }}
  />
);

export default PageView;
