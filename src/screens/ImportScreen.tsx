import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { FileRow } from "@/components/backup/FileRow"
import { getImportErrorMessage } from "@/components/backup/importErrorMessage"
import { ImportIntro } from "@/components/backup/ImportIntro"
import { ImportReview } from "@/components/backup/ImportReview"
import { JobCard } from "@/components/backup/JobCard"
import { RunningJob } from "@/components/backup/RunningJob"
import { useJob } from "@/components/backup/useJob"
import { Button } from "@/components/ui/Button"
import { StackHeader } from "@/components/ui/Header"
import { Screen } from "@/components/ui/Screen"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { previewImport } from "@/lib/import/importAccount"
import { useServices } from "@/services/context"

function ImportSteps(): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const [fileName, setFileName] = useState("")
  const job = useJob(previewImport)
  const { state } = job
  const picking = useAccountMutation(() => services.pickFile(), {
    onSuccess: file => {
      if (!file) return
      setFileName(file.name)
      job.start(file.uri)
    },
  })

  function pickFile(): void {
    if (!picking.isPending) picking.mutate()
  }

  switch (state.status) {
    case "idle":
    case "cancelled":
      return <ImportIntro isPicking={picking.isPending} onPick={pickFile} />
    case "running":
      return (
        <RunningJob
          icon="file-search"
          title={t("importing.checking")}
          progress={state.progress}
          onCancel={job.cancel}
        />
      )
    case "failed":
      return (
        <JobCard
          icon="file-x"
          hue="red"
          title={t("importing.refusedTitle")}
          message={`${getImportErrorMessage(state.error, t)}\n${t("importing.unchanged")}`}
        >
          <FileRow icon="file" name={fileName} />
          <Button
            icon="folder-open"
            label={t("importing.chooseAnother")}
            isBusy={picking.isPending}
            onPress={pickFile}
          />
        </JobCard>
      )
    case "done":
      return (
        <ImportReview
          key={state.result.uri}
          fileName={fileName}
          preview={state.result}
          onPickAnother={pickFile}
        />
      )
  }
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen>
      <StackHeader title={t("importing.title")} />
      <ScrollContent>
        <ImportSteps />
      </ScrollContent>
    </Screen>
  )
}
