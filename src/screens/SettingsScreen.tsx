import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { AccountCard } from "@/components/settings/AccountCard"
import { AppearanceCard } from "@/components/settings/AppearanceCard"
import { DeleteAccountRow } from "@/components/settings/DeleteAccountRow"
import { LanguageRow } from "@/components/settings/LanguageRow"
import { SignOutRow } from "@/components/settings/SignOutRow"
import { StorageRow } from "@/components/settings/StorageRow"
import { SyncBadge } from "@/components/sync/SyncBadge"
import { Group } from "@/components/ui/Group"
import { TabHeader } from "@/components/ui/Header"
import { ListRow } from "@/components/ui/ListRow"
import { Screen } from "@/components/ui/Screen"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SectionTitle } from "@/components/ui/SectionTitle"

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen>
      <TabHeader title={t("common.tabs.Settings")}>
        <SyncBadge />
      </TabHeader>
      <ScrollContent>
        <AccountCard />
        <SectionTitle>{t("settings.appearance")}</SectionTitle>
        <AppearanceCard />
        <SectionTitle>{t("settings.yourNotes")}</SectionTitle>
        <Group>
          <ListRow
            icon="refresh-cw"
            hue="blue"
            title={t("sync.title")}
            onPress={() => navigation.navigate("Sync")}
          />
          <ListRow
            icon="book-open"
            hue="amber"
            title={t("settings.sources")}
            onPress={() => navigation.navigate("Sources")}
          />
          <ListRow
            icon="download"
            hue="violet"
            title={t("exporting.title")}
            onPress={() => navigation.navigate("Export")}
          />
          <ListRow
            icon="upload"
            hue="teal"
            title={t("importing.title")}
            onPress={() => navigation.navigate("Import")}
          />
        </Group>
        <SectionTitle>{t("settings.app")}</SectionTitle>
        <Group>
          <LanguageRow />
          <StorageRow />
          <ListRow
            icon="info"
            hue="green"
            title={t("settings.about")}
            onPress={() => navigation.navigate("About")}
          />
        </Group>
        <Group>
          <SignOutRow />
          <DeleteAccountRow />
        </Group>
      </ScrollContent>
    </Screen>
  )
}
