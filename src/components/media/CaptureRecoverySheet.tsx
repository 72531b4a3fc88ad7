import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { Button } from "@/components/ui/Button"
import { ConfirmSheet } from "@/components/ui/ConfirmSheet"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import { showToast } from "@/components/ui/toastStore"
import { type CaptureRecovery, recoverCaptures } from "@/lib/media/pendingCaptures"
import { useServices } from "@/services/context"

import { getCaptureErrorMessage, takePendingPhoto } from "./photoCapture"
import { PhotoThumbnail } from "./PhotoThumbnail"
import { RecordingSummary } from "./RecordingSummary"

/** On mount, recovers what the last process was capturing and tells the user about it. */
export function CaptureRecoverySheet(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { recorder } = useServices()
  const [recovery, setRecovery] = useState<CaptureRecovery>()
  const { mutate: startRecovery } = useAccountMutation(
    account => recoverCaptures(account, recorder, takePendingPhoto),
    {
      // Any earlier recoveries are drafts too, which Home offers.
      onSuccess: recoveries => setRecovery(recoveries.at(-1)),
      onError: error => showToast({ message: getCaptureErrorMessage(error) }),
    }
  )
  useEffect(() => startRecovery(), [startRecovery])

  function closeSheet(): void {
    setRecovery(undefined)
  }

  if (!recovery) return null
  if (recovery.status === "recordingLost") {
    return (
      <Sheet title={t("media.recovery.lostTitle")} action={false} onClose={closeSheet}>
        <Text color="muted">{t("media.recovery.lostMessage")}</Text>
        <Button variant="neutral" label={t("common.close")} onPress={closeSheet} />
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
          closeSheet()
          navigation.navigate("NoteEditor", { noteId })
        },
      }}
      cancelLabel={t("media.recovery.later")}
      onClose={closeSheet}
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
