/** A browser cannot tell, and react-native-web always answers that one is on. */
export const useScreenReader = (): boolean => false;
