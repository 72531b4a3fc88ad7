import dayjs from "dayjs"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Group } from "@/components/ui/Group"
import { Icon } from "@/components/ui/Icon"
import { ListRow } from "@/components/ui/ListRow"
import { useFormat } from "@/i18n/useFormat"
import type { CustomDateRange } from "@/lib/search/dateRange"
import { useServices } from "@/services/context"

type RangeEnd = keyof CustomDateRange

/** The first and last day of a range. It starts as the past month. */
export function DateRangeForm({ onSubmit }: { onSubmit(range: CustomDateRange): void }): ReactNode {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  const { DatePicker, now } = useServices()
  const [today] = useState(() => dayjs(now()).startOf("day"))
  const [range, setRange] = useState({
    from: today.subtract(1, "month").toDate(),
    to: today.toDate(),
  })
  const [editedEnd, setEditedEnd] = useState<RangeEnd | null>(null)

  /** The other end follows a date that passes it, so the range is never reversed. */
  function changeEnd(end: RangeEnd, date: Date): void {
    setRange(current => {
      const changed = { ...current, [end]: date }
      return changed.from <= changed.to ? changed : { from: date, to: date }
    })
  }

  return (
    <>
      <Group>
        {(["from", "to"] as const).map(end => (
          <View key={end}>
            <ListRow
              title={t(`search.dates.${end}`)}
              value={formatDate(range[end].toISOString(), "date")}
              aria-expanded={end === editedEnd}
              trailing={<Icon name="calendar" size={19} color="teal-text" />}
              onPress={() => setEditedEnd(end === editedEnd ? null : end)}
            />
            {end === editedEnd && (
              <DatePicker
                label={t(`search.dates.${end}`)}
                value={range[end]}
                maximumDate={today.endOf("day").toDate()}
                onChange={date => changeEnd(end, date)}
                onClose={() => setEditedEnd(null)}
              />
            )}
          </View>
        ))}
      </Group>
      <Button label={t("search.dates.apply")} onPress={() => onSubmit(range)} />
    </>
  )
}
