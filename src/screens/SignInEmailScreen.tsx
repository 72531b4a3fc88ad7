import { zodResolver } from "@hookform/resolvers/zod"
import type { ReactNode } from "react"
import { useController, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { useDevice } from "@/components/app/accountContext"
import { emailFormSchema } from "@/components/auth/signInSchemas"
import { SignInStep } from "@/components/auth/SignInStep"
import { Button } from "@/components/ui/Button"
import { TextField } from "@/components/ui/TextField"
import { getErrorMessage } from "@/i18n/errorMessage"
import type { SignInScreenProps } from "@/navigation/routes"

export function SignInEmailScreen({ navigation }: SignInScreenProps<"SignInEmail">): ReactNode {
  const { t } = useTranslation()
  const device = useDevice()
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: "" } })
  const { field, fieldState, formState } = useController({ control: form.control, name: "email" })
  const { error } = fieldState

  const submit = form.handleSubmit(async ({ email }) => {
    try {
      await device.requestCode(email)
      navigation.navigate("SignInCode", { email })
    } catch (cause) {
      form.setError("email", { type: "server", message: getErrorMessage(cause) })
    }
  })

  return (
    <SignInStep icon="mail" title={t("auth.emailTitle")} message={t("auth.emailMessage")}>
      <TextField
        autoFocus
        label={t("auth.email")}
        value={field.value}
        error={error && (error.type === "server" ? error.message : t("auth.invalidEmail"))}
        placeholder="name@example.com"
        direction="ltr"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={field.onChange}
        onSubmitEditing={() => submit()}
      />
      <Button label={t("auth.sendCode")} isBusy={formState.isSubmitting} onPress={submit} />
    </SignInStep>
  )
}
