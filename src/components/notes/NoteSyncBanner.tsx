import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/Banner"
import type { Note } from "@/lib/notes/types"

import { SYNC_STATE_APPEARANCE } from "./SyncStateChip"

/** Explains a failed upload or a conflict copy, and opens the screen that resolves it. */
export function NoteSyncBanner({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  // A file that failed to upload has its own banner.
  if (note.syncState === "failed" && note.media?.uploadState !== "failed") {
    return (
      <Banner
        {...SYNC_STATE_APPEARANCE.failed}
        message={t("noteInfo.failed")}
        action={{ label: t("noteInfo.review"), onPress: () => navigation.navigate("Sync") }}
      />
    )
  }
  if (note.conflictOfId === null) return null
  return (
    <Banner
      {...SYNC_STATE_APPEARANCE.conflict}
      message={t("noteInfo.conflict")}
      action={{
        label: t("noteInfo.compare"),
        onPress: () => navigation.navigate("Conflict", { copyId: note.id }),
      }}
    />
  )
}
