import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { usePagedQuery } from "@/components/app/useAccountQuery"
import { getSourceHue, getSourceIcon } from "@/components/sources/sourceIcons"
import { IconTile } from "@/components/ui/IconTile"
import { useDirection } from "@/i18n/language"
import { listSourceGroups, type SourceGroup } from "@/lib/browse/sourceGroups"

import { GroupList } from "./GroupList"
import { GroupRow } from "./GroupRow"

function SourceRow({ source, noteCount }: SourceGroup): ReactNode {
  const { t } = useTranslation()
  const hue = getSourceHue(source?.kind ?? null)
  return (
    <GroupRow
      group={{ kind: "source", value: source?.id ?? null }}
      name={source?.name ?? t("browse.noSource")}
      subtitle={source?.author ?? (source?.kind && t(`sources.kinds.${source.kind}`))}
      noteCount={noteCount}
      hue={hue}
      tile={<IconTile icon={source ? getSourceIcon(source.kind) : "inbox"} hue={hue} />}
    />
  )
}

export function SourceGroups(): ReactNode {
  const direction = useDirection()
  const groups = usePagedQuery(["sourceGroups", direction], (account, cursor) =>
    listSourceGroups(account, direction, cursor)
  )
  return (
    <GroupList
      query={groups}
      pages={groups}
      getKey={group => group.source?.id ?? "none"}
      renderItem={group => <SourceRow {...group} />}
    />
  )
}
