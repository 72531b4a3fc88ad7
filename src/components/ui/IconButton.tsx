import type { ReactNode } from "react"

import type { ColorToken } from "@/theme/colors"
import { mergeClassNames } from "@/theme/mergeClassNames"

import { Icon, type IconName } from "./Icon"
import { Touchable, type TouchableProps } from "./Touchable"

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName
  color?: ColorToken
}

export function IconButton({ icon, color, className, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable
      className={mergeClassNames("items-center justify-center rounded-tile", className)}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  )
}
