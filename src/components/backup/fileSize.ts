import type { TFunction } from "i18next"

/** In decimal units, as the phones' file managers show them. */
export function formatFileSize(bytes: number, t: TFunction): string {
  if (bytes >= 1e9) return t("exporting.sizes.gigabytes", { size: bytes / 1e9 })
  if (bytes >= 1e6) return t("exporting.sizes.megabytes", { size: bytes / 1e6 })
  return t("exporting.sizes.kilobytes", { size: Math.ceil(bytes / 1e3) })
}
