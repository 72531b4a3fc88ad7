export type Collection = "notes" | "sources" | "sciences" | "series"

/** Why a file cannot be imported. */
export type ImportProblem =
  | {
      code:
        | "not_export"
        | "truncated"
        | "damaged"
        | "not_utf8"
        | "encrypted"
        | "too_large"
        | "several_exports"
    }
  | { code: "newer_version"; version: number }
  | {
      code: "invalid_record"
      collection: Collection
      /** The record's index in `collection`, plus 1. */
      position: number
      field: string
      reason: "invalid" | "too_long" | "duplicate"
    }

export class ImportError extends Error {
  constructor(
    readonly problem: ImportProblem,
    cause?: unknown
  ) {
    super(`The file cannot be imported: ${JSON.stringify(problem)}`, { cause })
    this.name = "ImportError"
  }
}
