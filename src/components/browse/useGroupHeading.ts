import { useTranslation } from "react-i18next"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import { useTaxonomy } from "@/components/sciences/useTaxonomy"
import { getSourceHue, getSourceIcon } from "@/components/sources/sourceIcons"
import type { IconName } from "@/components/ui/Icon"
import type { NoteGroup } from "@/lib/browse/noteGroup"
import { getSource } from "@/lib/sources/sources"
import { getSpecialty } from "@/lib/taxonomy/builtIn"
import type { Hue } from "@/theme/colors"

import { getInitialName } from "./initials"

export interface GroupHeading {
  /** Absent while it loads, and after its source or science was deleted. */
  name?: string
  /** What the group belongs to: an author, a source or a specialty. */
  parentName?: string | null
  icon?: IconName
  hue?: Hue
}

function getSourceId(group: NoteGroup): string | null {
  if (group.kind === "source") return group.value
  return group.kind === "chapter" ? group.sourceId : null
}

export function useGroupHeading(group: NoteGroup): GroupHeading {
  const { t } = useTranslation()
  const { getName, getScience } = useTaxonomy()
  const sourceId = getSourceId(group)
  const source = useAccountQuery(["groupSource", sourceId], async account =>
    sourceId === null ? null : getSource(account, sourceId)
  ).data

  switch (group.kind) {
    case "source": {
      if (group.value === null) return { name: t("browse.noSource"), icon: "inbox" }
      if (!source) return {}
      const icon = getSourceIcon(source.kind)
      return { name: source.name, parentName: source.author, icon, hue: getSourceHue(source.kind) }
    }
    case "specialty": {
      if (group.value === null) return { name: t("browse.unclassified"), icon: "inbox" }
      const specialty = getSpecialty(group.value)
      return specialty ? { name: getName(specialty), icon: specialty.icon, hue: specialty.hue } : {}
    }
    case "science": {
      const science = getScience(group.value)
      const specialty = science && getSpecialty(science.specialtyId)
      if (!science || !specialty) return {}
      const { icon, hue } = specialty
      return { name: getName(science), parentName: getName(specialty), icon, hue }
    }
    case "speaker":
      return { name: group.value, icon: "user", hue: "teal" }
    case "chapter":
      return { name: group.value, parentName: source?.name, icon: "bookmark", hue: "teal" }
    case "initial":
      return { name: getInitialName(group.value, t), icon: "type", hue: "teal" }
    case "untitled":
      return { name: t("browse.untitled"), icon: "inbox" }
  }
}
