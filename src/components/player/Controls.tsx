import type { ReactElement } from "react";

import { listenText } from "@/constants/strings/listening";
import { brand } from "@/constants/theme";
import IconButton from "@/src/components/common/IconButton";
import { playlist } from "@/src/services/listening/listening";

type Props = { active: boolean; skipSize: number; playSize: number };

const Controls = ({ active, skipSize, playSize }: Props): ReactElement => (
  <>
    <IconButton
      name="skipBack"
      label={listenText.skipBack}
      onPress={playlist.previous}
      size={skipSize}
      color={brand.ink}
    />
    <IconButton
      name={active ? "pause" : "play"}
      label={active ? listenText.pause : listenText.play}
      onPress={playlist.toggle}
      size={playSize}
      color={brand.ink}
    />
    <IconButton
      name="skipForward"
      label={listenText.skipForward}
      onPress={playlist.next}
      size={skipSize}
      color={brand.ink}
    />
  </>
);

export default Controls;
