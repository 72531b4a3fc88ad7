import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactNode } from "react"

import { AboutScreen } from "@/screens/AboutScreen"
import { ConflictScreen } from "@/screens/ConflictScreen"
import { DesignScreen } from "@/screens/DesignScreen"
import { ExtractTextScreen } from "@/screens/ExtractTextScreen"
import { ExportScreen } from "@/screens/ExportScreen"
import { ImportScreen } from "@/screens/ImportScreen"
import { NoteEditorScreen } from "@/screens/NoteEditorScreen"
import { NoteGroupScreen } from "@/screens/NoteGroupScreen"
import { NoteScreen } from "@/screens/NoteScreen"
import { PhotoViewerScreen } from "@/screens/PhotoViewerScreen"
import { SeriesDetailScreen } from "@/screens/SeriesDetailScreen"
import { SourcesScreen } from "@/screens/SourcesScreen"
import { SyncScreen } from "@/screens/SyncScreen"

import type { RootRoutes } from "./routes"
import { Tabs } from "./Tabs"

const Stack = createNativeStackNavigator<RootRoutes>()

// No screen uses a native modal presentation: it would cover the sheets and toasts.
export function RootStack(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        // From iOS 26 a swipe anywhere goes back, which would take over sliders and a zoomed photo.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Note" component={NoteScreen} />
      <Stack.Screen
        name="NoteEditor"
        component={NoteEditorScreen}
        options={{ animation: "slide_from_bottom" }}
      />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: "fade" }}
      />
      <Stack.Screen name="ExtractText" component={ExtractTextScreen} />
      <Stack.Screen name="NoteGroup" component={NoteGroupScreen} />
      <Stack.Screen name="SeriesDetail" component={SeriesDetailScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Conflict" component={ConflictScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Design" component={DesignScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
    </Stack.Navigator>
  )
}
