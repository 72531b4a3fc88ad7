import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { NOTE_TYPE_APPEARANCE } from "@/components/notes/noteAppearance"
import { Button } from "@/components/ui/Button"
import { Icon } from "@/components/ui/Icon"
import { ListRow } from "@/components/ui/ListRow"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { getErrorCodeMessage } from "@/i18n/errorMessage"
import { useFormat } from "@/i18n/useFormat"
import { type QueueItem, retryQueueItem } from "@/lib/sync/queueItems"

import { useSyncStatus } from "./useSyncStatus"

const KIND_APPEARANCE = {
  source: { icon: "book-open", hue: "amber" },
  science: { icon: "tags", hue: "green" },
  series: { icon: "list-ordered", hue: "violet" },
  preferences: { icon: "palette", hue: "pink" },
} as const

function FailureActions({ item }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const retry = useAccountMutation(retryQueueItem)
  return (
    <View className="flex-row flex-wrap justify-end gap-2 px-4 pb-3">
      {item.kind === "note" && !item.isDeletion && (
        <Button
          variant="neutral"
          size="compact"
          label={t("common.edit")}
          onPress={() => navigation.navigate("NoteEditor", { noteId: item.id })}
        />
      )}
      <Button
        variant="tinted"
        size="compact"
        label={t("common.retry")}
        onPress={() => retry.mutate(item.id)}
      />
    </View>
  )
}

export function QueueRow({ item }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation()
  const { formatPercent } = useFormat()
  const { kind, mediaId, errorCode } = item
  const progress = useSyncStatus(status => (mediaId ? status.transferProgress[mediaId] : undefined))
  const noteType = item.noteType ?? "text"
  const appearance = kind === "note" ? NOTE_TYPE_APPEARANCE[noteType] : KIND_APPEARANCE[kind]
  const title =
    item.title ?? t(kind === "note" ? `notes.untitled.${noteType}` : `sync.kinds.${kind}`)

  if (errorCode) {
    return (
      <View>
        <ListRow
          icon="circle-alert"
          hue="red"
          title={title}
          subtitle={getErrorCodeMessage(errorCode)}
        />
        <FailureActions item={item} />
      </View>
    )
  }
  if (progress === undefined) {
    return (
      <ListRow
        {...appearance}
        title={title}
        subtitle={t(item.isDeletion ? "sync.waitingDeletion" : "sync.waiting")}
        trailing={<Icon name="clock" size={18} color="muted" />}
      />
    )
  }
  const subtitle = t(noteType === "audio" ? "sync.uploadingRecording" : "sync.uploadingPhoto")
  return (
    <View>
      <ListRow {...appearance} title={title} subtitle={subtitle} value={formatPercent(progress)} />
      <View className="px-4 pb-3">
        <ProgressBar label={subtitle} ratio={progress} hue={appearance.hue} />
      </View>
    </View>
  )
}
