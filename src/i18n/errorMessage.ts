import { ApiError } from "@/lib/api/errors"
import { DiskFullError } from "@/lib/media/diskFullError"

import { errors } from "./en/errors"
import { i18n } from "./index"

/** The message for an API error code, in the interface language. */
export function getErrorCodeMessage(code: string): string {
  return i18n.t(`errors.${code in errors ? (code as keyof typeof errors) : "unknown"}`)
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof DiskFullError) return getErrorCodeMessage("disk_full")
  return getErrorCodeMessage(error instanceof ApiError ? error.code : "unknown")
}
