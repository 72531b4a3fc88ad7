import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/IconButton"

import type { MediaEditor } from "./useMediaEditor"

export function MediaToolbarButtons({ editor }: { editor: MediaEditor }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <IconButton
        icon="camera"
        label={t("media.takePhoto")}
        disabled={editor.isPreparingPhoto}
        onPress={() => editor.addPhoto("camera")}
      />
      <IconButton
        icon="image"
        label={t("media.choosePhoto")}
        disabled={editor.isPreparingPhoto}
        onPress={() => editor.addPhoto("library")}
      />
      <IconButton
        icon="mic"
        label={t("media.recordVoice")}
        disabled={editor.isPreparingPhoto}
        onPress={() => editor.setSheet("recorder")}
      />
    </>
  )
}
