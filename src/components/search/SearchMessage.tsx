import type { ComponentProps, ReactNode } from "react"
import { useKeyboardState } from "react-native-keyboard-controller"

import { EmptyState } from "@/components/ui/EmptyState"

/** An empty state that drops its illustration while the keyboard takes half of the screen. */
export function SearchMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
  const isKeyboardVisible = useKeyboardState(state => state.isVisible)
  return <EmptyState illustration={isKeyboardVisible ? false : undefined} {...props} />
}
