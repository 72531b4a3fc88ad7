import { Image } from "expo-image"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import { fitSize, moveCropEdge, type Size, UNCROPPED } from "@/lib/media/photoGeometry"
import { useViewport } from "@/theme/viewport"

import { CROP_FRAME_MARGIN, CropFrame } from "./CropFrame"
import { NO_EDIT, type PhotoEdit } from "./photoCapture"

function rotateSize(size: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? size : { width: size.height, height: size.width }
}

interface CropSheetProps {
  uri: string
  /** Not called when nothing was changed. */
  onApply(edit: PhotoEdit): void
  onClose(): void
}

export function CropSheet({ uri, onApply, onClose }: CropSheetProps): ReactNode {
  const { t } = useTranslation()
  const { isWide, hasLargeText } = useViewport()
  const [edit, setEdit] = useState(NO_EDIT)
  const [photoSize, setPhotoSize] = useState<Size>({ width: 1, height: 1 })
  const [areaSize, setAreaSize] = useState<Size>({ width: 0, height: 0 })
  const frameSize = fitSize(rotateSize(photoSize, edit.quarterTurns), {
    width: areaSize.width - 2 * CROP_FRAME_MARGIN,
    height: areaSize.height - 2 * CROP_FRAME_MARGIN,
  })
  const isEdited = edit !== NO_EDIT

  return (
    <Sheet size="full" isDismissible={false} title={t("media.crop.title")} onClose={onClose}>
      <View className={`flex-1 gap-2.5 pb-4 ${isWide ? "flex-row" : ""}`}>
        <View
          className="flex-1 items-center justify-center [direction:ltr]"
          onLayout={event => setAreaSize(event.nativeEvent.layout)}
        >
          <View style={{ padding: CROP_FRAME_MARGIN }}>
            <View className="items-center justify-center" style={frameSize}>
              <Image
                source={uri}
                accessibilityLabel={t("media.photo.label")}
                onLoad={({ source: { width, height } }) => setPhotoSize({ width, height })}
                style={{
                  ...rotateSize(frameSize, edit.quarterTurns),
                  transform: [{ rotate: `${edit.quarterTurns * 90}deg` }],
                }}
              />
            </View>
            <CropFrame
              size={frameSize}
              edges={edit.edges}
              onMoveEdge={(edge, delta) =>
                setEdit(current => ({
                  ...current,
                  edges: moveCropEdge(current.edges, edge, delta),
                }))
              }
            />
          </View>
        </View>
        <View className={`justify-end gap-2.5 ${isWide ? "w-48" : ""}`}>
          {!hasLargeText && (
            <Text variant="caption" color="muted" align="center">
              {t("media.crop.hint")}
            </Text>
          )}
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              variant="neutral"
              size="compact"
              icon="rotate-cw-square"
              className="grow"
              label={t("media.crop.rotate")}
              onPress={() =>
                setEdit({ quarterTurns: (edit.quarterTurns + 1) % 4, edges: UNCROPPED })
              }
            />
            <Button
              variant="neutral"
              size="compact"
              icon="undo-2"
              className="grow"
              label={t("media.crop.reset")}
              disabled={!isEdited}
              onPress={() => setEdit(NO_EDIT)}
            />
          </View>
          <Button
            hue="violet"
            label={t("common.done")}
            onPress={() => {
              onClose()
              if (isEdited) onApply(edit)
            }}
          />
        </View>
      </View>
    </Sheet>
  )
}
