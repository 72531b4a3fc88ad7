import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { getNoteTitle } from "@/components/notes/noteTitle"
import { Group } from "@/components/ui/Group"
import { ListRow } from "@/components/ui/ListRow"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { type Conflict, getTitleWithoutSuffix } from "@/lib/notes/conflicts"

export function ConflictSection({ conflicts }: { conflicts: Conflict[] }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (conflicts.length === 0) return null
  return (
    <>
      <SectionTitle>{t("sync.toReview")}</SectionTitle>
      <Group>
        {conflicts.map(({ original, copy }) => (
          <ListRow
            key={copy.id}
            icon="copy"
            hue="violet"
            title={getNoteTitle(
              original ?? { ...copy, title: getTitleWithoutSuffix(copy, null) },
              t
            )}
            subtitle={t(original ? "conflicts.bothEdited" : "conflicts.editedAndDeleted")}
            onPress={() => navigation.navigate("Conflict", { copyId: copy.id })}
          />
        ))}
      </Group>
    </>
  )
}
