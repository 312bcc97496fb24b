// Android's shortcut is an ordinary link, and a browser has none.
export const onShortcut =
  (_listener: () => void): (() => void) =>
  () =>
    undefined;
