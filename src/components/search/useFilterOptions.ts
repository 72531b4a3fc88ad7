import { useTranslation } from "react-i18next"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import { NOTE_TYPE_APPEARANCE } from "@/components/notes/noteAppearance"
import { useTaxonomy } from "@/components/sciences/useTaxonomy"
import { getSourceHue, getSourceIcon } from "@/components/sources/sourceIcons"
import type { IconName } from "@/components/ui/Icon"
import type { NoteType } from "@/lib/notes/types"
import { type FilterField, type FilterValue, listFilterValues } from "@/lib/search/filterValues"
import type { SearchFilters } from "@/lib/search/searchFilters"
import { listSources } from "@/lib/sources/sources"
import { getSpecialty } from "@/lib/taxonomy/builtIn"
import type { Hue } from "@/theme/colors"

import { FILTER_ICONS } from "./filterIcons"

interface ValueAppearance {
  name: string
  subtitle?: string | null
  icon: IconName
  hue?: Hue
}

export type FilterOption = FilterValue & ValueAppearance

export interface FilterOptions {
  /** The value chosen for the field, unless there is none or its record no longer exists. */
  selected: ValueAppearance | undefined
  /** `undefined` until they are read. */
  options: FilterOption[] | undefined
  isError: boolean
  refetch(): void
}

/** Names the chosen value of `field` and, while `isOpen`, the values that it can take. */
export function useFilterOptions(
  field: FilterField,
  filters: SearchFilters,
  isOpen: boolean
): FilterOptions {
  const { t } = useTranslation()
  const taxonomy = useTaxonomy()
  const selectedValue = filters[field]
  const needsSources = field === "sourceId" && (isOpen || selectedValue !== undefined)
  const sources = useAccountQuery(["sources"], listSources, { enabled: needsSources })
  const values = useAccountQuery(
    ["filterValues", field, filters.sourceId],
    account => listFilterValues(account, field, filters.sourceId),
    { enabled: isOpen }
  )

  function getAppearance(value: string): ValueAppearance | undefined {
    switch (field) {
      case "specialtyId": {
        const specialty = getSpecialty(value)
        if (!specialty) return undefined
        return { name: taxonomy.getName(specialty), icon: specialty.icon, hue: specialty.hue }
      }
      case "scienceId": {
        const science = taxonomy.getScience(value)
        const specialty = science && getSpecialty(science.specialtyId)
        if (!science || !specialty) return undefined
        const { icon, hue } = specialty
        return { name: taxonomy.getName(science), subtitle: taxonomy.getName(specialty), icon, hue }
      }
      case "sourceId": {
        const source = sources.data?.find(({ id }) => id === value)
        if (!source) return undefined
        const { name, author, kind } = source
        return { name, subtitle: author, icon: getSourceIcon(kind), hue: getSourceHue(kind) }
      }
      case "type": {
        const type = value as NoteType
        return { name: t(`notes.types.${type}`), ...NOTE_TYPE_APPEARANCE[type] }
      }
      default:
        return { name: value, icon: FILTER_ICONS[field] }
    }
  }

  function isInChosenSpecialty({ value }: FilterValue): boolean {
    if (field !== "scienceId" || !filters.specialtyId) return true
    return taxonomy.getScience(value)?.specialtyId === filters.specialtyId
  }

  const isReady = isOpen && !(needsSources && !sources.data)
  return {
    selected: selectedValue === undefined ? undefined : getAppearance(selectedValue),
    options: isReady
      ? values.data?.filter(isInChosenSpecialty).flatMap(filterValue => {
          const appearance = getAppearance(filterValue.value)
          return appearance ? [{ ...filterValue, ...appearance }] : []
        })
      : undefined,
    isError: values.isError || (needsSources && sources.isError),
    refetch: () => void Promise.all([values.refetch(), sources.refetch()]),
  }
}
