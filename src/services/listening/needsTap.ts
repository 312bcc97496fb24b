// Only a browser refuses to speak unasked.
export const needsTap = (): boolean => false;
