import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useSyncStatus } from "@/components/sync/useSyncStatus"
import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { Chip } from "@/components/ui/Chip"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { Group } from "@/components/ui/Group"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { EXPORT_FORMATS, type ExportFormat, type ExportOverview } from "@/lib/export/exportAccount"

import { formatFileSize } from "./fileSize"
import { FORMAT_APPEARANCE } from "./formatAppearance"
import { JobIntro } from "./JobIntro"

interface ExportFormProps {
  overview: ExportOverview
  format: ExportFormat
  onChangeFormat(format: ExportFormat): void
  onStart(): void
}

export function ExportForm({
  overview: { noteCount, fileCount, fileBytes, remoteFileCount },
  format,
  onChangeFormat,
  onStart,
}: ExportFormProps): ReactNode {
  const { t } = useTranslation()
  const isOnline = useSyncStatus(status => status.isOnline)
  const isIncomplete = useSyncStatus(status => status.initialSync !== null)
  const filesLabel = `${t("exporting.fileCount", { count: fileCount })} (${formatFileSize(fileBytes, t)})`
  return (
    <>
      <JobIntro
        icon="download"
        title={t("exporting.introTitle")}
        message={t("exporting.introMessage")}
      >
        <View className="flex-row flex-wrap justify-center gap-2 pt-2">
          <Chip
            hue="teal"
            icon="notebook-text"
            label={t("common.noteCount", { count: noteCount })}
          />
          {fileCount > 0 && <Chip hue="violet" icon="image" label={filesLabel} />}
        </View>
      </JobIntro>
      <SectionTitle>{t("exporting.format")}</SectionTitle>
      <View role="radiogroup" aria-label={t("exporting.format")}>
        <Group>
          {EXPORT_FORMATS.map(choice => (
            <ChoiceRow
              key={choice}
              role="radio"
              {...FORMAT_APPEARANCE[choice]}
              title={t(`exporting.formats.${choice}.name`)}
              subtitle={t(`exporting.formats.${choice}.description`)}
              isChecked={choice === format}
              onPress={() => onChangeFormat(choice)}
            />
          ))}
        </Group>
      </View>
      {isIncomplete && (
        <Banner icon="cloud-download" hue="amber" message={t("exporting.incomplete")} />
      )}
      {format !== "zip" && fileCount > 0 && (
        <Banner icon="link" hue="blue" message={t("exporting.linksOnly")} />
      )}
      {format === "zip" && !isOnline && remoteFileCount > 0 && (
        <Banner
          icon="cloud-off"
          hue="amber"
          message={t("exporting.offline", { count: remoteFileCount })}
        />
      )}
      <Button icon="download" label={t("exporting.start")} className="mt-auto" onPress={onStart} />
    </>
  )
}
