import type { ReactElement } from "react";

import AppText from "./AppText";

const Heading = ({ children }: { children: string }): ReactElement => (
  <AppText kind="strong" tone="soft" role="heading">
    {children}
  </AppText>
);

export default Heading;
