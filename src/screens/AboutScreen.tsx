import Constants from "expo-constants"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import licences from "@/components/settings/licences.generated.json"
import { CardFan } from "@/components/ui/CardFan"
import { Group } from "@/components/ui/Group"
import { StackHeader } from "@/components/ui/Header"
import { ListRow } from "@/components/ui/ListRow"
import { Screen } from "@/components/ui/Screen"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"

export function AboutScreen(): ReactNode {
  const { t } = useTranslation()
  const [openLicence, setOpenLicence] = useState<(typeof licences)[number] | null>(null)
  return (
    <Screen>
      <StackHeader title={t("settings.about")} />
      <ScrollContent>
        <View className="items-center rounded-card bg-card p-4">
          <CardFan scale={0.55} />
          <Text variant="title">{t("common.appName")}</Text>
          <Text color="muted">
            {t("settings.version", { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <SectionTitle>{t("settings.licences")}</SectionTitle>
        <Group>
          {licences.map(licence => (
            <ListRow
              key={licence.title}
              title={licence.title}
              subtitle={licence.licenceId}
              onPress={() => setOpenLicence(licence)}
            />
          ))}
        </Group>
      </ScrollContent>
      {openLicence && (
        <Sheet title={openLicence.title} onClose={() => setOpenLicence(null)}>
          <Text selectable variant="caption" direction="ltr">
            {openLicence.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  )
}
