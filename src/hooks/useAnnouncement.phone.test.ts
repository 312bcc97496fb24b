import { renderHook } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { useAnnouncement } from "./useAnnouncement";

test("a text on several screens is said once, and again only after it has gone from all", () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  const show = () => renderHook(() => useAnnouncement("The voice stopped", true));
  const [first, second] = [show(), show()];
  second.unmount();
  const third = show();
  expect(announce).toHaveBeenCalledTimes(1);
  first.unmount();
  third.unmount();
  show();
  expect(announce).toHaveBeenCalledTimes(2);
});
