import type { ExpoConfig } from "expo/config";

import { permissionText } from "../constants/strings/more";

/** App Store Connect wants one for every guarded framework that is linked, used or not. */
export const PURPOSE_STRINGS = {
  NSLocationWhenInUseUsageDescription: permissionText.location,
  NSCalendarsUsageDescription: permissionText.calendar,
  // From iOS 17 the system's event form needs no permission.
  NSCalendarsFullAccessUsageDescription: permissionText.neverAsked,
  NSCalendarsWriteOnlyAccessUsageDescription: permissionText.neverAsked,
  // expo-calendar.
  NSRemindersUsageDescription: permissionText.neverAsked,
  NSRemindersFullAccessUsageDescription: permissionText.neverAsked,
  // expo-location.
  NSMotionUsageDescription: permissionText.neverAsked,
  // expo-image, expo-image-manipulator and expo-file-system.
  NSPhotoLibraryUsageDescription: permissionText.neverAsked,
};

/** 1C8F.1 is the app group that the widgets read. The rest are React Native's own reasons. */
const REASONS = {
  UserDefaults: ["1C8F.1", "CA92.1"],
  FileTimestamp: ["C617.1"],
  SystemBootTime: ["35F9.1"],
};

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig["ios"]>["privacyManifests"] = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
