import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { NoteGroup } from "@/lib/browse/noteGroup"
import type { MediaKind } from "@/lib/media/types"
import type { Extraction } from "@/lib/ocr/extraction"
import type { Classification } from "@/lib/suggestions/recentClassifications"

export type SignInRoutes = {
  SignIn: undefined
  SignInEmail: undefined
  SignInCode: { email: string }
}

export type TabRoutes = {
  Home: undefined
  Search: undefined
  Browse: undefined
  Series: undefined
  Settings: undefined
}

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  /** `seriesId` is the series that is being read, for a note that is in several. */
  Note: { noteId: string; seriesId?: string }
  /**
   * Without `noteId` it opens a new note that has `classification`.
   * `capture` opens the camera or the recorder at once.
   */
  NoteEditor: {
    noteId?: string
    classification?: Partial<Classification>
    capture?: MediaKind
    extraction?: Extraction
  }
  /** Returns its result as the `extraction` parameter of the editor route with `editorKey`. */
  ExtractText: { mediaId: string; editorKey: string; hasBody: boolean }
  PhotoViewer: { mediaId: string }
  NoteGroup: { group: NoteGroup }
  SeriesDetail: { seriesId: string }
  Sources: undefined
  Export: undefined
  Import: undefined
  Sync: undefined
  Conflict: { copyId: string }
  About: undefined
  Design: { noteId: string }
}

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>

export type SignInScreenProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<
  SignInRoutes,
  Name
>

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
