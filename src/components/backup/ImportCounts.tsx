import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/Banner"
import { Group } from "@/components/ui/Group"
import type { IconName } from "@/components/ui/Icon"
import { ListRow } from "@/components/ui/ListRow"
import { Text } from "@/components/ui/Text"
import { useFormat } from "@/i18n/useFormat"
import type { ImportSummary } from "@/lib/import/importAccount"
import type { Hue } from "@/theme/colors"

const ROWS: { key: keyof ImportSummary; icon: IconName; hue?: Hue }[] = [
  { key: "add", icon: "plus", hue: "teal" },
  { key: "restore", icon: "archive-restore", hue: "green" },
  { key: "update", icon: "refresh-cw", hue: "blue" },
  { key: "keep", icon: "check" },
  { key: "files", icon: "image", hue: "violet" },
  { key: "sources", icon: "book-open", hue: "amber" },
  { key: "sciences", icon: "tag", hue: "pink" },
  { key: "series", icon: "list-ordered", hue: "violet" },
  { key: "withoutFile", icon: "image-off", hue: "amber" },
  { key: "skip", icon: "circle-minus", hue: "amber" },
]

/** The counts of `summary` that are not zero. */
export function ImportCounts({ summary }: { summary: ImportSummary }): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormat()
  return (
    <>
      <Group>
        {ROWS.filter(row => summary[row.key] > 0).map(({ key, icon, hue }) => (
          <ListRow
            key={key}
            icon={icon}
            hue={hue}
            title={t(`importing.counts.${key}`)}
            trailing={<Text variant="heading">{formatNumber(summary[key])}</Text>}
          />
        ))}
      </Group>
      {summary.withoutFile + summary.skip > 0 && (
        <Banner icon="image-off" hue="amber" message={t("importing.filesMissing")} />
      )}
    </>
  )
}
