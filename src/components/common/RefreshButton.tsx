import { type ReactElement, useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { commonText } from "@/constants/strings/common";
import { useColors } from "@/src/hooks/useColors";
import type { Refresh } from "@/src/hooks/useRefresh";

import Icon from "./Icon";
import Touchable from "./Touchable";

/** A refresh that ends sooner than this would seem not to have happened. */
const MIN_SPIN_MS = 700;

/** Does what pull to refresh does, for screen readers and browsers. */
const RefreshButton = ({ refresh }: { refresh: Refresh }): ReactElement => {
  const colors = useColors();
  const [justPressed, setJustPressed] = useState(false);
  useEffect(() => {
    if (!justPressed) return;
    const timer = setTimeout(() => setJustPressed(false), MIN_SPIN_MS);
    return () => clearTimeout(timer);
  }, [justPressed]);
  const busy = justPressed || refresh.pulled;
  const press = (): void => {
    setJustPressed(true);
    refresh.refresh();
  };
  return (
    <Touchable
      aria-label={commonText.refresh}
      aria-busy={busy}
      onPress={press}
      style={styles.button}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors.news} /> : <Icon name="refresh" />}
    </Touchable>
  );
};

const styles = StyleSheet.create({ button: { alignItems: "center" } });

export default RefreshButton;
