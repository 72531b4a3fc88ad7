import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { IconTile } from "@/components/ui/IconTile"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import { useServices } from "@/services/context"

const APPEARANCES = {
  microphone: { icon: "mic-off", hue: "orange" },
  camera: { icon: "camera-off", hue: "violet" },
} as const

interface PermissionSheetProps {
  device: keyof typeof APPEARANCES
  onClose(): void
}

/** Explains a denied permission and leads to the system settings. */
export function PermissionSheet({ device, onClose }: PermissionSheetProps): ReactNode {
  const { t } = useTranslation()
  const { openSettings } = useServices()
  const title = t(`media.permission.${device}.title`)
  return (
    <Sheet title={title} isTitleHidden onClose={onClose}>
      <View className="items-center gap-2 px-4 pb-2">
        <IconTile size="large" {...APPEARANCES[device]} />
        <Text aria-hidden variant="title" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {t(`media.permission.${device}.message`)}
        </Text>
      </View>
      <Button
        icon="settings"
        label={t("media.permission.openSettings")}
        onPress={() => {
          onClose()
          void openSettings()
        }}
      />
      <Button variant="neutral" label={t("media.permission.notNow")} onPress={onClose} />
    </Sheet>
  )
}
