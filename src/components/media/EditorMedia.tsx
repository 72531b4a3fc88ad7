import type { ReactNode } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"

import { Banner } from "@/components/ui/Banner"
import { MenuSheet } from "@/components/ui/MenuSheet"
import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { useColor } from "@/theme/colors"

import { EDITOR_PHOTO_HEIGHT, EditorAttachment } from "./EditorAttachment"
import { PermissionSheet } from "./PermissionSheet"
import { RecorderSheet } from "./RecorderSheet"
import type { MediaEditor } from "./useMediaEditor"

function PhotoPlaceholder(): ReactNode {
  const { t } = useTranslation()
  return (
    <View
      className="items-center justify-center gap-2.5 rounded-card bg-violet-tint"
      style={{ height: EDITOR_PHOTO_HEIGHT }}
    >
      <ActivityIndicator aria-hidden color={useColor("violet-text")} />
      <Text variant="caption" weight="medium" color="violet-text" align="center">
        {t("media.photo.preparing")}
      </Text>
    </View>
  )
}

/** The editor's photo or recording, and the sheets that capture one. */
export function EditorMedia({ editor }: { editor: MediaEditor }): ReactNode {
  const { t } = useTranslation()
  const [type, mediaId] = useWatch({ control: editor.form.control, name: ["type", "mediaId"] })
  const { sheet, errorMessage, isPreparingPhoto } = editor
  useAnnouncement(errorMessage)

  function closeSheet(): void {
    editor.setSheet(null)
  }

  return (
    <>
      {errorMessage && <Banner icon="circle-alert" hue="red" message={errorMessage} />}
      {isPreparingPhoto && <PhotoPlaceholder />}
      {!isPreparingPhoto && type !== "text" && mediaId !== null && (
        <EditorAttachment editor={editor} kind={type} mediaId={mediaId} />
      )}
      {sheet === "recorder" && (
        <RecorderSheet
          noteId={editor.noteId}
          onRecorded={editor.attachMedia}
          onClose={closeSheet}
        />
      )}
      {sheet === "cameraDenied" && <PermissionSheet device="camera" onClose={closeSheet} />}
      {sheet === "photoSource" && (
        <MenuSheet
          title={t("media.replacePhotoTitle")}
          items={[
            {
              title: t("media.takePhoto"),
              icon: "camera",
              hue: "violet",
              onPress: () => editor.addPhoto("camera"),
            },
            {
              title: t("media.choosePhoto"),
              icon: "image",
              hue: "violet",
              onPress: () => editor.addPhoto("library"),
            },
          ]}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
