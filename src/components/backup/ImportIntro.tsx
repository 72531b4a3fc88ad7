import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useSyncStatus } from "@/components/sync/useSyncStatus"
import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { Group } from "@/components/ui/Group"
import { ListRow } from "@/components/ui/ListRow"

import { JobIntro } from "./JobIntro"

interface ImportIntroProps {
  isPicking: boolean
  onPick(): void
}

export function ImportIntro({ isPicking, onPick }: ImportIntroProps): ReactNode {
  const { t } = useTranslation()
  // Until then the device cannot tell which notes the account has.
  const isAwaitingSync = useSyncStatus(status => status.initialSync !== null)
  return (
    <>
      <JobIntro
        icon="upload"
        title={t("importing.introTitle")}
        message={t("importing.introMessage")}
      />
      <Group>
        <ListRow icon="list-checks" hue="blue" title={t("importing.rules.summary")} />
        <ListRow icon="shield-check" hue="green" title={t("importing.rules.newer")} />
        <ListRow icon="copy-check" hue="violet" title={t("importing.rules.repeat")} />
      </Group>
      {isAwaitingSync && (
        <Banner icon="cloud-download" hue="amber" message={t("importing.waitForSync")} />
      )}
      <Button
        icon="folder-open"
        label={t("importing.choose")}
        disabled={isAwaitingSync}
        isBusy={isPicking}
        className="mt-auto"
        onPress={onPick}
      />
    </>
  )
}
