import type { ReactNode } from "react"
import { View } from "react-native"

import { CardFan } from "@/components/ui/CardFan"
import type { IconName } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useViewport } from "@/theme/viewport"

interface JobIntroProps {
  icon: IconName
  title: string
  message: string
  children?: ReactNode
}

/** The illustration is left out where it would push the screen's action out of view. */
export function JobIntro({ icon, title, message, children }: JobIntroProps): ReactNode {
  const { height, hasLargeText } = useViewport()
  return (
    <View className="items-center gap-1 pb-2">
      {height >= 700 && !hasLargeText && <CardFan icon={icon} scale={0.65} />}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center" className="px-4">
        {message}
      </Text>
      {children}
    </View>
  )
}
