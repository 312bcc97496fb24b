export type Option<T> = { value: T; label: string };

/** What every control for picking one of several is given. */
export type ChoiceProps<T> = {
  label: string;
  options: Option<T>[];
  value: T;
  onChange: (value: T) => void;
};
