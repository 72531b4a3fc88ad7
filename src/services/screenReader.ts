import { AccessibilityInfo } from "react-native"

import type { ScreenReader } from "./types"

export const screenReader: ScreenReader = {
  // Without `queue`, VoiceOver drops an announcement that coincides with a focus change.
  announce: message =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focus: view => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
}
