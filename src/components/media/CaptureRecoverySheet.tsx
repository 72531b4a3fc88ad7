import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { ConfirmSheet } from "@/components/ui/ConfirmSheet"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import type { CaptureRecovery } from "@/lib/media/pendingCaptures"

import { PhotoThumbnail } from "./PhotoThumbnail"
import { RecordingSummary } from "./RecordingSummary"

interface CaptureRecoverySheetProps {
  recovery: CaptureRecovery
  onClose(): void
}

/** Tells the user what became of the photo or recording that the last process was capturing. */
export function CaptureRecoverySheet({ recovery, onClose }: CaptureRecoverySheetProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (recovery.status === "recordingLost") {
    return (
      <Sheet title={t("media.recovery.lostTitle")} action={false} onClose={onClose}>
        <Text color="muted">{t("media.recovery.lostMessage")}</Text>
        <Button variant="neutral" label={t("common.close")} onPress={onClose} />
      </Sheet>
    )
  }

  const { media, noteId } = recovery
  return (
    <ConfirmSheet
      title={t(`media.recovery.${media.kind}.title`)}
      message={t(`media.recovery.${media.kind}.message`)}
      confirm={{
        label: t("media.recovery.open"),
        onPress: () => {
          onClose()
          navigation.navigate("NoteEditor", { noteId })
        },
      }}
      cancelLabel={t("media.recovery.later")}
      onClose={onClose}
    >
      <View className="rounded-card bg-card px-4 py-3">
        {media.kind === "audio" ? (
          <RecordingSummary media={media} />
        ) : (
          <PhotoThumbnail mediaId={media.id} media={media} />
        )}
      </View>
    </ConfirmSheet>
  )
}
