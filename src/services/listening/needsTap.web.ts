/** Asked after a failure, since expo-speech drops the browser's own reason ("not-allowed"). */
export const needsTap = (): boolean => navigator.userActivation?.hasBeenActive === false;
