import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import { ExportForm } from "@/components/backup/ExportForm"
import { createExportLocale } from "@/components/backup/exportLocale"
import { ExportReady } from "@/components/backup/ExportReady"
import { JobCard } from "@/components/backup/JobCard"
import { RunningJob } from "@/components/backup/RunningJob"
import { useJob } from "@/components/backup/useJob"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { StackHeader } from "@/components/ui/Header"
import { QueryView } from "@/components/ui/QueryView"
import { Screen } from "@/components/ui/Screen"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { getErrorMessage } from "@/i18n/errorMessage"
import { useLanguage } from "@/i18n/language"
import {
  exportAccount,
  getExportOverview,
  type ExportFormat,
  type ExportOverview,
} from "@/lib/export/exportAccount"

function ExportSteps({ overview }: { overview: ExportOverview }): ReactNode {
  const { t } = useTranslation()
  const language = useLanguage()
  const [format, setFormat] = useState<ExportFormat>("zip")
  const job = useJob(exportAccount)
  const { state } = job
  const startExport = (): void => job.start({ format, locale: createExportLocale(language) })

  switch (state.status) {
    case "idle":
    case "cancelled":
      return (
        <ExportForm
          overview={overview}
          format={format}
          onChangeFormat={setFormat}
          onStart={startExport}
        />
      )
    case "running":
      return (
        <RunningJob
          icon="download"
          title={t("exporting.running")}
          progress={state.progress}
          leaveMessage={t("exporting.leaveMessage")}
          onCancel={job.cancel}
        />
      )
    case "failed":
      return (
        <JobCard
          icon="circle-alert"
          hue="red"
          title={t("exporting.failedTitle")}
          message={getErrorMessage(state.error)}
        >
          <Button icon="refresh-cw" label={t("common.retry")} onPress={startExport} />
          <Button variant="neutral" label={t("exporting.changeFormat")} onPress={job.reset} />
        </JobCard>
      )
    case "done":
      return <ExportReady result={state.result} onRetry={startExport} onReset={job.reset} />
  }
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useAccountQuery(["exportOverview"], getExportOverview)
  return (
    <Screen>
      <StackHeader title={t("exporting.title")} />
      <QueryView query={query}>
        {overview =>
          overview.noteCount === 0 ? (
            <EmptyState
              icon="download"
              title={t("exporting.emptyTitle")}
              message={t("exporting.emptyMessage")}
            >
              <Button
                icon="upload"
                label={t("importing.title")}
                className="self-center"
                onPress={() => navigation.navigate("Import")}
              />
            </EmptyState>
          ) : (
            <ScrollContent>
              <ExportSteps overview={overview} />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  )
}
