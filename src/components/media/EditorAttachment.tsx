import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ExtractTextButton } from "@/components/ocr/ExtractTextButton"
import { Button } from "@/components/ui/Button"
import { IconButton } from "@/components/ui/IconButton"
import type { MediaKind } from "@/lib/media/types"
import { useViewport } from "@/theme/viewport"

import { CropSheet } from "./CropSheet"
import { MediaContent } from "./MediaContent"
import type { MediaEditor } from "./useMediaEditor"
import { useMedia, useMediaFile } from "./useMediaFile"

export const EDITOR_PHOTO_HEIGHT = 240

interface EditorAttachmentProps {
  editor: MediaEditor
  kind: MediaKind
  mediaId: string
}

/** The draft's photo or recording, with the actions that change it. */
export function EditorAttachment({ editor, kind, mediaId }: EditorAttachmentProps): ReactNode {
  const { t } = useTranslation()
  const { hasLargeText } = useViewport()
  const media = useMedia(mediaId)
  const file = useMediaFile(mediaId, media)
  const isPhoto = kind === "image"
  return (
    <View className="gap-2 py-1">
      <MediaContent
        kind={kind}
        media={media}
        file={file}
        title={t("notes.untitled.audio")}
        maxPhotoHeight={EDITOR_PHOTO_HEIGHT}
        playButtonVariant="tinted"
      />
      <View className="flex-row flex-wrap gap-2">
        {isPhoto && (
          <Button
            variant="neutral"
            size="compact"
            icon="crop"
            label={t("media.photo.crop")}
            className="grow"
            disabled={file.state !== "ready"}
            onPress={() => editor.setSheet("crop")}
          />
        )}
        <Button
          variant="neutral"
          size="compact"
          icon={isPhoto ? "image-up" : "mic"}
          label={t(`media.replace.${kind}`)}
          className="grow"
          onPress={() => editor.setSheet(isPhoto ? "photoSource" : "recorder")}
        />
        <IconButton
          icon="trash-2"
          label={t(`media.remove.${kind}`)}
          className={`rounded-control bg-fill px-4 ${hasLargeText ? "grow" : ""}`}
          onPress={editor.removeMedia}
        />
      </View>
      {isPhoto && <ExtractTextButton editor={editor} mediaId={mediaId} />}
      {editor.sheet === "crop" && file.state === "ready" && (
        <CropSheet
          uri={file.uri}
          onApply={edit => editor.editPhoto(file.uri, edit)}
          onClose={() => editor.setSheet(null)}
        />
      )}
    </View>
  )
}
