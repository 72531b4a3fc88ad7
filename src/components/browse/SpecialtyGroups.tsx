import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import { useTaxonomy } from "@/components/sciences/useTaxonomy"
import { Group } from "@/components/ui/Group"
import { IconTile } from "@/components/ui/IconTile"
import { ListRow } from "@/components/ui/ListRow"
import { useFormat } from "@/i18n/useFormat"
import { listSpecialtyGroups, type SpecialtyGroup } from "@/lib/browse/specialtyGroups"

import { GroupList } from "./GroupList"
import { GroupRow } from "./GroupRow"

function SpecialtyCard({ specialty, noteCount, sciences }: SpecialtyGroup): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormat()
  const { getName } = useTaxonomy()
  const navigation = useNavigation()
  return (
    <Group className="grow">
      <GroupRow
        group={{ kind: "specialty", value: specialty?.id ?? null }}
        name={specialty ? getName(specialty) : t("browse.unclassified")}
        noteCount={noteCount}
        hue={specialty?.hue}
        tile={<IconTile icon={specialty?.icon ?? "inbox"} hue={specialty?.hue} />}
      />
      {sciences.map(({ science, noteCount: count }) => (
        <ListRow
          key={science.id}
          title={getName(science)}
          value={formatNumber(count)}
          label={`${getName(science)}, ${t("common.noteCount", { count })}`}
          onPress={() =>
            navigation.navigate("NoteGroup", { group: { kind: "science", value: science.id } })
          }
        />
      ))}
    </Group>
  )
}

export function SpecialtyGroups(): ReactNode {
  return (
    <GroupList
      query={useAccountQuery(["specialtyGroups"], listSpecialtyGroups)}
      getKey={group => group.specialty?.id ?? "none"}
      renderItem={group => <SpecialtyCard {...group} />}
    />
  )
}
