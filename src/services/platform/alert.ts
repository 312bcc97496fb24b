import { Alert } from "react-native";

import { commonText } from "@/constants/strings/common";

import { DOUBLE_TAP_MS, type Question } from "./question";

/** The system's alert. A double tap could hit a button, so a very quick answer asks again. */
export function showAlert(question: Question): Promise<boolean> {
  const shownAt = Date.now();
  return new Promise((resolve) => {
    const answer = (agreed: boolean) => (): void =>
      resolve(Date.now() - shownAt < DOUBLE_TAP_MS ? showAlert(question) : agreed);
    Alert.alert(
      question.title,
      question.message,
      [
        { text: commonText.cancel, style: "cancel", onPress: answer(false) },
        { text: question.action, style: "destructive", onPress: answer(true) },
      ],
      // Android dismisses an alert when another takes its place.
      { onDismiss: () => resolve(false) },
    );
  });
}
