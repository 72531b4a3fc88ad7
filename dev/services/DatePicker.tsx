import dayjs from "dayjs"
import type { ReactNode } from "react"

import type { DatePickerProps } from "@/services/types"
import { useColor } from "@/theme/colors"
import { useFontStyle } from "@/theme/typography"

const INPUT_FORMAT = "YYYY-MM-DD"

/** The browser's date field, in place of the phone's calendar. */
export function DatePicker({ label, value, maximumDate, onChange }: DatePickerProps): ReactNode {
  const { fontFamily, fontSize } = useFontStyle("body")
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={dayjs(value).format(INPUT_FORMAT)}
      max={dayjs(maximumDate).format(INPUT_FORMAT)}
      style={{
        margin: "0 16px 12px",
        padding: 12,
        borderRadius: 12,
        fontFamily,
        fontSize,
        color: useColor("foreground"),
        background: useColor("fill"),
      }}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) onChange(dayjs(target.value).toDate())
      }}
    />
  )
}
