import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Group } from "@/components/ui/Group"
import type { IconName } from "@/components/ui/Icon"
import { ListRow } from "@/components/ui/ListRow"
import { Sheet } from "@/components/ui/Sheet"
import { useFormat } from "@/i18n/useFormat"
import { DATE_PRESETS, type DatePreset, type DateRange } from "@/lib/search/dateRange"

import { DateRangeForm } from "./DateRangeForm"
import { FilterChip } from "./FilterChip"

const PRESET_ICONS: Record<DatePreset, IconName> = {
  today: "calendar-1",
  last7Days: "calendar-clock",
  last30Days: "calendar-days",
  thisYear: "calendars",
}

interface DateFilterProps {
  range: DateRange | undefined
  onChange(range: DateRange | undefined): void
}

export function DateFilter({ range, onChange }: DateFilterProps): ReactNode {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  const [step, setStep] = useState<"presets" | "custom" | null>(null)
  const name = t("search.fields.dateRange")

  function formatRange(dateRange: DateRange): string {
    if (typeof dateRange === "string") return t(`search.dates.${dateRange}`)
    const days = [dateRange.from, dateRange.to].map(day => formatDate(day.toISOString(), "date"))
    return [...new Set(days)].join(" – ")
  }

  function selectRange(dateRange: DateRange): void {
    setStep(null)
    onChange(dateRange)
  }

  return (
    <>
      <FilterChip
        name={name}
        value={range && formatRange(range)}
        onOpen={() => setStep("presets")}
        onRemove={() => onChange(undefined)}
      />
      {step === "presets" && (
        <Sheet title={name} onClose={() => setStep(null)}>
          <Group>
            {DATE_PRESETS.map(preset => (
              <ListRow
                key={preset}
                icon={PRESET_ICONS[preset]}
                title={formatRange(preset)}
                trailing={null}
                onPress={() => selectRange(preset)}
              />
            ))}
            <ListRow
              icon="calendar-range"
              hue="teal"
              title={t("search.dates.custom")}
              onPress={() => setStep("custom")}
            />
          </Group>
        </Sheet>
      )}
      {step === "custom" && (
        <Sheet title={t("search.dates.custom")} onClose={() => setStep(null)}>
          <DateRangeForm onSubmit={selectRange} />
        </Sheet>
      )}
    </>
  )
}
