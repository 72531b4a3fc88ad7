import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { type ReactNode, useEffect, useEffectEvent } from "react"
import { Platform } from "react-native"

import { useLanguage } from "@/i18n/language"
import { useColor } from "@/theme/colors"

import type { DatePickerProps } from "./types"

/** The library's component reopens its dialog when a handler changes; this opens it once. */
function DateDialog({ value, maximumDate, onChange, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value,
      maximumDate,
      onValueChange: (_event, date) => {
        onChange(date)
        onClose()
      },
      onDismiss: onClose,
    })
  )
  useEffect(() => {
    openDialog()
    return () => void DateTimePickerAndroid.dismiss("date")
  }, [])
  return null
}

function InlineCalendar({ label, value, maximumDate, onChange }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      aria-label={label}
      display="inline"
      // The app's dates are Gregorian, whatever the calendar of the device's region.
      locale={`${useLanguage()}@calendar=gregorian`}
      accentColor={useColor("teal-text")}
      value={value}
      maximumDate={maximumDate}
      style={{ alignSelf: "center" }}
      onValueChange={(_event, date) => onChange(date)}
    />
  )
}

export const DatePicker = Platform.OS === "android" ? DateDialog : InlineCalendar
