import { getStringAsync } from "expo-clipboard"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useDevice } from "@/components/app/accountContext"
import { CodeField } from "@/components/auth/CodeField"
import { ResendButton } from "@/components/auth/ResendButton"
import { CODE_LENGTH, extractCode } from "@/components/auth/signInSchemas"
import { SignInStep } from "@/components/auth/SignInStep"
import { Button } from "@/components/ui/Button"
import { FieldError } from "@/components/ui/FieldError"
import { showToast } from "@/components/ui/toastStore"
import { getErrorMessage } from "@/i18n/errorMessage"
import { ApiError } from "@/lib/api/errors"
import type { SignInScreenProps } from "@/navigation/routes"

export function SignInCodeScreen({ route }: SignInScreenProps<"SignInCode">): ReactNode {
  const { email } = route.params
  const { t } = useTranslation()
  const device = useDevice()
  const [code, setCode] = useState("")
  const [error, setError] = useState<string | null>(null)
  const [isVerifying, setIsVerifying] = useState(false)

  async function verifyCode(enteredCode: string): Promise<void> {
    if (enteredCode.length < CODE_LENGTH) return setError(t("auth.incompleteCode"))
    setError(null)
    setIsVerifying(true)
    try {
      await device.verifyCode(email, enteredCode)
    } catch (cause) {
      // A refused code is cleared for the next attempt; one that never arrived is kept.
      if (cause instanceof ApiError && cause.statusCode === 400) setCode("")
      setError(getErrorMessage(cause))
      setIsVerifying(false)
    }
  }

  function changeCode(nextCode: string): void {
    if (isVerifying || nextCode === code) return
    setCode(nextCode)
    setError(null)
    if (nextCode.length === CODE_LENGTH) void verifyCode(nextCode)
  }

  async function resendCode(): Promise<void> {
    changeCode("")
    setError(null)
    try {
      await device.requestCode(email)
      showToast({ message: t("auth.resent") })
    } catch (cause) {
      setError(getErrorMessage(cause))
    }
  }

  return (
    <SignInStep
      icon="key-round"
      title={t("auth.codeTitle")}
      message={`${t("auth.codeMessage")}\n${email}`}
    >
      <CodeField value={code} hasError={error !== null} onChange={changeCode} />
      <FieldError message={error} />
      <Button label={t("auth.confirm")} isBusy={isVerifying} onPress={() => verifyCode(code)} />
      <View className="flex-row flex-wrap justify-between">
        <Button
          variant="plain"
          size="compact"
          icon="clipboard-paste"
          label={t("auth.paste")}
          onPress={async () => changeCode(extractCode(await getStringAsync()))}
        />
        <ResendButton onResend={resendCode} />
      </View>
    </SignInStep>
  )
}
