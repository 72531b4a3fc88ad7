import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactNode } from "react"

import { NoteEditorScreen } from "@/screens/NoteEditorScreen"
import { NoteScreen } from "@/screens/NoteScreen"
import { PhotoViewerScreen } from "@/screens/PhotoViewerScreen"

import type { RootRoutes } from "./routes"
import { Tabs } from "./Tabs"

const Stack = createNativeStackNavigator<RootRoutes>()

// No screen uses a native modal presentation: it would cover the sheets and toasts.
export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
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
    </Stack.Navigator>
  )
}
