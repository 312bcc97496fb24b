import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { listenText } from "@/constants/strings/listening";
import { brand } from "@/constants/theme";
import Icon from "@/src/components/common/Icon";
import Touchable from "@/src/components/common/Touchable";
import { usePlayer } from "@/src/hooks/usePlayer";

type ControlProps = Omit<ComponentProps<typeof Icon>, "color"> & {
  label: string;
  onPress: () => void;
  disabled?: boolean;
};

const Control = ({ label, onPress, disabled, ...icon }: ControlProps): ReactElement => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={styles.control}
  >
    <Icon {...icon} color={disabled ? brand.faint : brand.ink} />
  </Touchable>
);

const Controls = ({ skipSize, playSize }: { skipSize: number; playSize: number }): ReactElement => {
  const { story, showsPause, isUnderWay, commands } = usePlayer();
  return (
    <>
      <Control
        name="skipBack"
        label={listenText.skipBack}
        onPress={commands.previous}
        disabled={!story}
        size={skipSize}
      />
      <Control
        name={showsPause ? "pause" : "play"}
        label={showsPause ? listenText.pause : listenText.play}
        onPress={commands.toggle}
        size={playSize}
      />
      <Control
        name="skipForward"
        label={listenText.skipForward}
        onPress={commands.next}
        disabled={!story || !isUnderWay}
        size={skipSize}
      />
    </>
  );
};

const styles = StyleSheet.create({ control: { alignItems: "center" } });

export default Controls;
