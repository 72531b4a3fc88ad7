import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { KeyboardStickyView, useKeyboardState } from "react-native-keyboard-controller"

import { DownloadStatus } from "@/components/media/DownloadStatus"
import { PhotoPreview } from "@/components/media/PhotoPreview"
import { useMedia, useMediaFile } from "@/components/media/useMediaFile"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useBottomInset } from "@/components/ui/useBottomInset"
import { useViewport } from "@/theme/viewport"

interface ExtractionLayoutProps {
  mediaId: string
  /** The button that stays at the bottom, and above the keyboard while it is open. */
  action: ReactNode
  children: ReactNode
}

/** Keeps the photo in view, above or beside `children`, so that a long text can be compared with it. */
export function ExtractionLayout({ mediaId, action, children }: ExtractionLayoutProps): ReactNode {
  const { isWide, height } = useViewport()
  const bottomInset = useBottomInset()
  const file = useMediaFile(mediaId, useMedia(mediaId))
  const isKeyboardVisible = useKeyboardState(state => state.isVisible)
  const stackedPhotoHeight = height * (isKeyboardVisible ? 0.14 : 0.3)
  return (
    <View className={isWide ? "w-full max-w-300 flex-1 flex-row self-center" : "flex-1"}>
      <View
        className={`overflow-hidden rounded-card ${isWide ? "ms-4 flex-1" : "mx-4 mb-2.5"}`}
        style={isWide ? { marginBottom: bottomInset + 12 } : { maxHeight: stackedPhotoHeight }}
      >
        {/* At full width the print stays legible, and the rest of the page scrolls into view. */}
        <ScrollView persistentScrollbar keyboardShouldPersistTaps="handled">
          {file.state === "ready" ? (
            <PhotoPreview mediaId={mediaId} uri={file.uri} maxHeight={3 * height} />
          ) : (
            <DownloadStatus kind="image" file={file} />
          )}
        </ScrollView>
      </View>
      <View className="flex-1">
        <ScrollContent>{children}</ScrollContent>
        {/* In landscape the field needs all the room that the keyboard leaves. */}
        <KeyboardStickyView enabled={!isWide} offset={{ opened: bottomInset }}>
          <View className="bg-canvas px-4 pt-2" style={{ paddingBottom: bottomInset + 12 }}>
            {action}
          </View>
        </KeyboardStickyView>
      </View>
    </View>
  )
}
