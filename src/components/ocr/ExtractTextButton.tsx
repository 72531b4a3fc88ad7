import { useNavigation, useRoute } from "@react-navigation/native"
import { type ReactNode, useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"

import { useIsConnected } from "@/components/app/useIsConnected"
import type { MediaEditor } from "@/components/media/useMediaEditor"
import { Button } from "@/components/ui/Button"
import { type Extraction, mergeBody } from "@/lib/ocr/extraction"
import type { RootScreenProps } from "@/navigation/routes"
import { useServices } from "@/services/context"

type EditorProps = RootScreenProps<"NoteEditor">

interface ExtractTextButtonProps {
  editor: MediaEditor
  mediaId: string
}

/** Opens the text extraction screen for the editor's photo, and applies what it returns. */
export function ExtractTextButton({ editor, mediaId }: ExtractTextButtonProps): ReactNode {
  const { t } = useTranslation()
  const { screenReader } = useServices()
  const navigation = useNavigation<EditorProps["navigation"]>()
  const route = useRoute<EditorProps["route"]>()
  const isConnected = useIsConnected()
  const { form } = editor
  const { extraction } = route.params

  const applyExtraction = useEffectEvent((accepted: Extraction) => {
    navigation.setParams({ extraction: undefined })
    const body = mergeBody(form.getValues("body"), accepted)
    form.setValues({ body, ocrUsed: true }, { shouldDirty: true })
    screenReader.announce(t("ocr.applied"))
    if (!accepted.keepsPhoto) editor.removeMedia()
  })
  useEffect(() => {
    if (extraction) applyExtraction(extraction)
  }, [extraction])

  function openScreen(): void {
    const hasBody = form.getValues("body").trim() !== ""
    navigation.navigate("ExtractText", { mediaId, editorKey: route.key, hasBody })
  }

  return (
    <Button
      variant={isConnected ? "tinted" : "neutral"}
      hue="violet"
      size="compact"
      icon={isConnected ? "scan-text" : "cloud-off"}
      label={t(isConnected ? "ocr.extract" : "ocr.needsInternet")}
      disabled={!isConnected}
      onPress={openScreen}
    />
  )
}
