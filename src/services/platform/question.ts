export type Question = {
  title: string;
  message: string;
  /** The label of the button that agrees. */
  action: string;
};

/** An answer sooner than this is the second half of a double tap. */
export const DOUBLE_TAP_MS = 500;
