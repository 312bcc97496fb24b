import { Component, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { commonText } from "@/constants/strings/common";
import EmptyState from "@/src/components/common/EmptyState";

type Props = { onLeave: () => void; children: ReactNode };
type State = { failed: boolean };

/** An error in one screen shows a way back, not a blank app. */
export default class ErrorBoundary extends Component<Props, State> {
  state = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    const leave = (): void => {
      this.props.onLeave();
      this.setState({ failed: false });
    };
    return (
      <ScrollView contentContainerStyle={styles.centred}>
        <EmptyState
          message={commonText.crashed}
          hint={commonText.crashedHint}
          action={commonText.backToNews}
          onPress={leave}
        />
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: "center" } });
