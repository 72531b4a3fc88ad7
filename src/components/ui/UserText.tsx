import type { ReactNode } from "react"

import { getTextDirection } from "@/lib/text/direction"

import { Text, type TextProps } from "./Text"

/** Text that the user wrote. It takes its direction from most of its letters. */
export function UserText(props: TextProps & { children: string }): ReactNode {
  return <Text direction={getTextDirection(props.children)} {...props} />
}
