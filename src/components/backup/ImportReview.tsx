import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { useFormat } from "@/i18n/useFormat"
import { applyImport, hasChanges, type ImportPreview } from "@/lib/import/importAccount"

import { FileRow } from "./FileRow"
import { ImportCounts } from "./ImportCounts"
import { getImportErrorMessage } from "./importErrorMessage"
import { JobCard } from "./JobCard"
import { RunningJob } from "./RunningJob"
import { useJob } from "./useJob"

interface ImportReviewProps {
  fileName: string
  preview: ImportPreview
  onPickAnother(): void
}

/** A valid file, from its summary to the end of its import. */
export function ImportReview({ fileName, preview, onPickAnother }: ImportReviewProps): ReactNode {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  const navigation = useNavigation()
  const job = useJob(applyImport)
  const { state } = job
  const startImport = (): void => job.start(preview)

  switch (state.status) {
    case "running":
      return (
        <RunningJob
          icon="upload"
          title={t("importing.running")}
          progress={state.progress}
          leaveMessage={t("importing.leaveMessage")}
          onCancel={job.cancel}
        />
      )
    case "cancelled":
      return (
        <JobCard
          icon="pause"
          hue="amber"
          title={t("importing.stoppedTitle")}
          message={t("importing.leaveMessage")}
        >
          <Button icon="upload" label={t("importing.resume")} onPress={startImport} />
        </JobCard>
      )
    case "failed":
      return (
        <JobCard
          icon="circle-alert"
          hue="red"
          title={t("importing.failedTitle")}
          message={`${getImportErrorMessage(state.error, t)}\n${t("importing.leaveMessage")}`}
        >
          <Button icon="refresh-cw" label={t("common.retry")} onPress={startImport} />
          <Button variant="neutral" label={t("importing.chooseAnother")} onPress={onPickAnother} />
        </JobCard>
      )
    case "done":
      return (
        <>
          <JobCard
            icon="check"
            hue="green"
            title={t("importing.doneTitle")}
            message={t("importing.doneMessage")}
          />
          <ImportCounts summary={state.result} />
          <Button
            label={t("importing.viewNotes")}
            className="mt-auto"
            onPress={() => navigation.navigate("Tabs", { screen: "Home" }, { pop: true })}
          />
        </>
      )
    case "idle": {
      const { summary } = preview
      const { exportedAt } = preview.document
      const variant = hasChanges(summary) ? "ready" : "nothing"
      const date = exportedAt && formatDate(exportedAt, "date")
      return (
        <>
          <JobCard
            icon="list-checks"
            hue="teal"
            title={t(`importing.${variant}Title`)}
            message={t(`importing.${variant}Message`)}
          >
            <FileRow
              icon="archive"
              hue="violet"
              name={fileName}
              details={date && t("importing.exportedAt", { date })}
            />
          </JobCard>
          <ImportCounts summary={summary} />
          <View className="mt-auto gap-2.5">
            {variant === "ready" && (
              <Button icon="upload" label={t("importing.start")} onPress={startImport} />
            )}
            <Button
              variant="neutral"
              label={t("importing.chooseAnother")}
              onPress={onPickAnother}
            />
          </View>
        </>
      )
    }
  }
}
