import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"

import { BrowseScreen } from "@/screens/BrowseScreen"
import { HomeScreen } from "@/screens/HomeScreen"
import { SearchScreen } from "@/screens/SearchScreen"
import { SeriesScreen } from "@/screens/SeriesScreen"
import { SettingsScreen } from "@/screens/SettingsScreen"

import type { TabRoutes } from "./routes"
import { TabBar } from "./TabBar"

const Tab = createBottomTabNavigator<TabRoutes>()

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Browse" component={BrowseScreen} />
      <Tab.Screen name="Series" component={SeriesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}
