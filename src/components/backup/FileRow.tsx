import type { ReactNode } from "react"
import { View } from "react-native"

import type { IconName } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { UserText } from "@/components/ui/UserText"
import type { Hue } from "@/theme/colors"

interface FileRowProps {
  icon: IconName
  hue?: Hue
  name: string
  details?: string | null
}

export function FileRow({ icon, hue, name, details }: FileRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 rounded-control bg-canvas px-3 py-2.5">
      <IconTile icon={icon} hue={hue} />
      <View className="flex-1 items-start">
        <UserText variant="label" numberOfLines={2} className="max-w-full">
          {name}
        </UserText>
        {details ? (
          <Text variant="caption" color="muted">
            {details}
          </Text>
        ) : null}
      </View>
    </View>
  )
}
