import type { ReactNode } from "react"

import { Text } from "./Text"

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="caption" weight="medium" color="muted" className="px-1 pt-2">
      {children}
    </Text>
  )
}
