import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import { IconTile } from "@/components/ui/IconTile"
import { TextTile } from "@/components/ui/TextTile"
import { useDirection } from "@/i18n/language"
import { listTitleGroups, type TitleGroup } from "@/lib/browse/titleGroups"

import { GroupList } from "./GroupList"
import { GroupRow } from "./GroupRow"
import { formatInitial, getInitialName } from "./initials"

function InitialRow({ initial, noteCount, firstTitles }: TitleGroup): ReactNode {
  const { t } = useTranslation()
  if (initial === null) {
    return (
      <GroupRow
        group={{ kind: "untitled" }}
        name={t("browse.untitled")}
        noteCount={noteCount}
        tile={<IconTile icon="inbox" />}
      />
    )
  }
  return (
    <GroupRow
      group={{ kind: "initial", value: initial }}
      name={getInitialName(initial, t)}
      subtitle={firstTitles.join(t("browse.listSeparator"))}
      noteCount={noteCount}
      hue="teal"
      tile={<TextTile text={formatInitial(initial)} hue="teal" />}
    />
  )
}

export function TitleGroups(): ReactNode {
  const direction = useDirection()
  const groups = useAccountQuery(["titleGroups", direction], account =>
    listTitleGroups(account, direction)
  )
  return (
    <GroupList
      query={groups}
      getKey={group => group.initial ?? "none"}
      renderItem={group => <InitialRow {...group} />}
    />
  )
}
