import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactNode } from "react"

import { SignInCodeScreen } from "@/screens/SignInCodeScreen"
import { SignInEmailScreen } from "@/screens/SignInEmailScreen"
import { SignInScreen } from "@/screens/SignInScreen"

import type { SignInRoutes } from "./routes"

const Stack = createNativeStackNavigator<SignInRoutes>()

export function SignInStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  )
}
