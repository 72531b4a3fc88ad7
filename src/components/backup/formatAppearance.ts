import type { IconName } from "@/components/ui/Icon"
import type { ExportFormat } from "@/lib/export/exportAccount"
import type { Hue } from "@/theme/colors"

export const FORMAT_APPEARANCE: Record<ExportFormat, { icon: IconName; hue: Hue }> = {
  zip: { icon: "archive", hue: "violet" },
  json: { icon: "braces", hue: "blue" },
  txt: { icon: "file-text", hue: "teal" },
}
