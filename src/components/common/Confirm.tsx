import type { ReactElement } from "react";

import ActionRow from "./ActionRow";
import AppText from "./AppText";
import Sheet from "./Sheet";

type Props = { action: string; question: string; onConfirm: () => void; onClose: () => void };

const Confirm = ({ action, question, onConfirm, onClose }: Props): ReactElement => (
  <Sheet title={action} onClose={onClose}>
    <AppText>{question}</AppText>
    <ActionRow
      main
      label={action}
      icon="trash"
      onPress={() => {
        onClose();
        onConfirm();
      }}
    />
  </Sheet>
);

export default Confirm;
