import { Linking } from "react-native";

/** In a new tab. expo-linking would leave the app, and whatever it had still to save. */
export const openURL = (address: string): Promise<unknown> => Linking.openURL(address);
