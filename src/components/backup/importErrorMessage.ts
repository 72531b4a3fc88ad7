import type { TFunction } from "i18next"

import { getErrorMessage } from "@/i18n/errorMessage"
import { ImportError } from "@/lib/import/importError"

export function getImportErrorMessage(error: Error, t: TFunction): string {
  if (!(error instanceof ImportError)) return getErrorMessage(error)
  const { problem } = error
  if (problem.code === "newer_version") {
    return t("importing.problems.newer_version", { version: problem.version })
  }
  if (problem.code !== "invalid_record") return t(`importing.problems.${problem.code}`)
  const { collection, position, field, reason } = problem
  const record = t(`importing.records.${collection}`, { position })
  return t(`importing.recordProblems.${reason}`, { record, field })
}
