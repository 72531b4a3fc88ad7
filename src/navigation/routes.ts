import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { NoteGroup } from "@/lib/browse/noteGroup"
import type { MediaKind } from "@/lib/media/types"

export type SignInRoutes = {
  SignIn: undefined
  SignInEmail: undefined
  SignInCode: { email: string }
}

export type TabRoutes = {
  Home: undefined
  Search: undefined
  Browse: undefined
  Settings: undefined
}

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Note: { noteId: string }
  /** Without `noteId` it opens a new note. `capture` opens the camera or the recorder at once. */
  NoteEditor: { noteId?: string; capture?: MediaKind }
  PhotoViewer: { mediaId: string }
  NoteGroup: { group: NoteGroup }
  Sources: undefined
  Sync: undefined
  Conflict: { copyId: string }
  About: undefined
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
