import { type ReactNode, useState } from "react"
import { type UseFormReturn, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useIsConnected } from "@/components/app/useIsConnected"
import { PermissionSheet } from "@/components/media/PermissionSheet"
import { Button } from "@/components/ui/Button"
import { FormTextField } from "@/components/ui/FormTextField"
import { getErrorMessage } from "@/i18n/errorMessage"
import { MAX_ISBN_LENGTH } from "@/lib/sources/sources"
import type { SourceContent } from "@/lib/sources/types"
import { useServices } from "@/services/context"

import { BarcodeSheet } from "./BarcodeSheet"
import { BookLookupNotice } from "./BookLookupNotice"
import { useBookLookup } from "./useBookLookup"

/** A wrong ISBN is reported by a lookup and can still be saved, since books are printed with them. */
export function IsbnField({ form }: { form: UseFormReturn<SourceContent> }): ReactNode {
  const { t } = useTranslation()
  const { barcodeScanner } = useServices()
  const isConnected = useIsConnected()
  const { state, lookUpIsbn, fillForm, resetLookup } = useBookLookup(form)
  const [openSheet, setOpenSheet] = useState<"scanner" | "permission" | null>(null)
  const isbn = useWatch({ control: form.control, name: "isbn" })?.trim() ?? ""
  const canLookUp = isConnected && isbn !== ""

  async function openScanner(): Promise<void> {
    setOpenSheet((await barcodeScanner.requestPermission()) ? "scanner" : "permission")
  }

  function applyScannedIsbn(scannedIsbn: string): void {
    setOpenSheet(null)
    form.setValue("isbn", scannedIsbn)
    if (isConnected) lookUpIsbn(scannedIsbn)
    else resetLookup()
  }

  return (
    <View className="gap-2.5">
      <FormTextField
        control={form.control}
        name="isbn"
        limit={MAX_ISBN_LENGTH}
        label={t("sources.isbn")}
        direction="ltr"
        // An ISBN-10 can end in X, which a number pad lacks.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        error={state.status === "invalid" ? getErrorMessage(state.error) : null}
        onChangeText={resetLookup}
        onSubmitEditing={() => canLookUp && lookUpIsbn(isbn)}
      />
      <BookLookupNotice
        state={state}
        needsConnection={!isConnected && isbn !== ""}
        onAccept={fillForm}
      />
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="tinted"
          size="compact"
          icon="scan-barcode"
          label={t("sources.catalogue.scan")}
          className="grow"
          onPress={openScanner}
        />
        <Button
          variant="neutral"
          size="compact"
          icon={isConnected ? "search" : "cloud-off"}
          label={t(isConnected ? "sources.catalogue.lookUp" : "sources.catalogue.needsInternet")}
          disabled={!canLookUp}
          isBusy={state.status === "pending"}
          className="grow"
          onPress={() => lookUpIsbn(isbn)}
        />
      </View>
      {openSheet === "scanner" && (
        <BarcodeSheet onScan={applyScannedIsbn} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === "permission" && (
        <PermissionSheet device="camera" onClose={() => setOpenSheet(null)} />
      )}
    </View>
  )
}
