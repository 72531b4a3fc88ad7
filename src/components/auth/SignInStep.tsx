import type { ReactNode } from "react"
import { View } from "react-native"

import { StackHeader } from "@/components/ui/Header"
import type { IconName } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import { Screen } from "@/components/ui/Screen"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { Text } from "@/components/ui/Text"

interface SignInStepProps {
  icon: IconName
  title: string
  message: ReactNode
  children: ReactNode
}

export function SignInStep({ icon, title, message, children }: SignInStepProps): ReactNode {
  return (
    <Screen background="card">
      <StackHeader />
      <ScrollContent className="max-w-120 gap-4">
        <IconTile icon={icon} hue="teal" size="large" />
        <View>
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  )
}
