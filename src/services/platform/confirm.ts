import { showAlert } from "./alert";
import type { Question } from "./question";

let isAsking = false;

/** Asks before something is erased. Resolves to whether the resident agreed. */
export async function confirm(question: Question): Promise<boolean> {
  // A double tap on the control asks once.
  if (isAsking) return false;
  isAsking = true;
  try {
    return await showAlert(question);
  } finally {
    isAsking = false;
  }
}
