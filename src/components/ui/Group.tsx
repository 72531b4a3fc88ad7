import { Children, Fragment, isValidElement, type ReactNode } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/theme/mergeClassNames"

export function Divider(): ReactNode {
  return <View className="mx-4 h-px bg-border" />
}

interface GroupProps {
  children: ReactNode
  className?: string
}

/** A card of rows with a divider between each two. */
export function Group({ children, className }: GroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View className={mergeClassNames("rounded-card bg-card", className)}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}
