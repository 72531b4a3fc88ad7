import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { Button } from "@/components/ui/Button"
import type { ExportResult } from "@/lib/export/exportAccount"
import { useServices } from "@/services/context"

import { FileRow } from "./FileRow"
import { formatFileSize } from "./fileSize"
import { FORMAT_APPEARANCE } from "./formatAppearance"
import { JobCard } from "./JobCard"
import { MissingFiles } from "./MissingFiles"

interface ExportReadyProps {
  result: ExportResult
  onRetry(): void
  onReset(): void
}

export function ExportReady({ result, onRetry, onReset }: ExportReadyProps): ReactNode {
  const { t } = useTranslation()
  const { shareFile } = useServices()
  const { uri, mimeType, fileName, format, noteCount, bytes, missingFileNoteIds } = result
  const sharing = useAccountMutation(() => shareFile({ uri, mimeType, fileName }))
  return (
    <>
      <JobCard
        icon="check"
        hue="green"
        title={t("exporting.readyTitle")}
        message={t("exporting.readyMessage")}
      >
        <FileRow
          {...FORMAT_APPEARANCE[format]}
          name={fileName}
          details={`${t("common.noteCount", { count: noteCount })} (${formatFileSize(bytes, t)})`}
        />
        <Button
          icon="share-2"
          label={t("exporting.share")}
          isBusy={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
        <Button variant="neutral" label={t("exporting.again")} onPress={onReset} />
      </JobCard>
      {missingFileNoteIds.length > 0 && (
        <MissingFiles noteIds={missingFileNoteIds} onRetry={onRetry} />
      )}
    </>
  )
}
