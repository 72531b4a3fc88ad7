import { useSafeAreaInsets } from "react-native-safe-area-context"

/** The larger side safe area. Applied to both sides, it keeps content centred in either direction. */
export function useSideInset(): number {
  const { left, right } = useSafeAreaInsets()
  return Math.max(left, right)
}
