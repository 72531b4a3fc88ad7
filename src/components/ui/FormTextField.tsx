import type { ReactNode } from "react"
import { type Control, type FieldValues, type Path, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { MAX_NAME_LENGTH } from "@/lib/notes/limits"

import type { InputProps } from "./Input"
import { TextField } from "./TextField"

interface FormTextFieldProps<Values extends FieldValues> extends Omit<InputProps, "value"> {
  control: Control<Values>
  name: Path<Values>
  /** The length that the form's schema allows, for the message. */
  limit?: number
  /** Shown while the schema has no complaint. */
  error?: string | null
}

/** A `TextField` bound to a form whose schema reports "required" and "too_long". */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  limit = MAX_NAME_LENGTH,
  error,
  onChangeText,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })
  const { ref, value, onChange } = field
  const schemaError =
    fieldState.error?.message === "too_long" ? t("common.tooLong", { limit }) : t("common.required")
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      error={fieldState.error ? schemaError : error}
      onChangeText={text => {
        onChange(text)
        onChangeText?.(text)
      }}
      {...props}
    />
  )
}
