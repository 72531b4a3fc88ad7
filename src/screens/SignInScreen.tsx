import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStore } from "zustand"

import { useDevice } from "@/components/app/accountContext"
import { useIsConnected } from "@/components/app/useIsConnected"
import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { CardFan } from "@/components/ui/CardFan"
import { Screen } from "@/components/ui/Screen"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { useLanguage, useLanguageSetting } from "@/i18n/language"
import type { SignInScreenProps } from "@/navigation/routes"
import { useViewport } from "@/theme/viewport"

export function SignInScreen({ navigation }: SignInScreenProps<"SignIn">): ReactNode {
  const { t } = useTranslation()
  const language = useLanguage()
  const { isWide, hasLargeText } = useViewport()
  const isConnected = useIsConnected()
  const session = useStore(useDevice().session)
  const hasExpired = session.status === "signedOut" && session.reason === "expired"
  useAnnouncement(isConnected ? null : t("auth.connectionNeeded"))

  return (
    <Screen background="card">
      <ScrollContent className="max-w-200">
        <Button
          variant="plain"
          size="compact"
          icon="languages"
          label={t("auth.otherLanguage")}
          className="-me-3 self-end"
          onPress={() => useLanguageSetting.setState({ language: language === "ar" ? "en" : "ar" })}
        />
        <View className={`grow items-center justify-center gap-4 ${isWide ? "flex-row" : ""}`}>
          <CardFan scale={hasLargeText ? 0.65 : 1} />
          <View className="shrink gap-1.5">
            <Text
              role="heading"
              aria-label={t("common.appName")}
              variant="display"
              color="teal-text"
              align="center"
              style={{ fontFamily: "ArefRuqaa_700Bold", fontSize: 60, lineHeight: 104 }}
            >
              شوارد
            </Text>
            <Text variant="title" align="center">
              {t("auth.tagline")}
            </Text>
            <Text color="muted" align="center" className="px-3">
              {t("auth.purpose")}
            </Text>
          </View>
        </View>
        <View className="w-full max-w-120 gap-2.5 self-center">
          {hasExpired && <Banner icon="log-out" hue="blue" message={t("auth.sessionExpired")} />}
          {!isConnected && (
            <Banner icon="wifi-off" hue="amber" message={t("auth.connectionNeeded")} />
          )}
          <Button
            label={t("auth.signIn")}
            disabled={!isConnected}
            onPress={() => navigation.navigate("SignInEmail")}
          />
        </View>
      </ScrollContent>
    </Screen>
  )
}
