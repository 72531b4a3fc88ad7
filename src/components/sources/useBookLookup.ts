import { useMutation } from "@tanstack/react-query"
import { useState } from "react"
import type { UseFormReturn } from "react-hook-form"

import { useAccount } from "@/components/app/accountContext"
import { ApiError } from "@/lib/api/errors"
import { applyBook, type Book, findBook, wouldOverwriteText } from "@/lib/sources/catalogue"
import type { SourceContent } from "@/lib/sources/types"

export type BookLookupState =
  | { status: "idle" | "pending" | "filled" | "missing" }
  | { status: "offered"; book: Book }
  | { status: "invalid" | "failed"; error: Error }

interface BookLookup {
  state: BookLookupState
  /** Fills the form with the book, or offers it when that would replace typed text. */
  lookUpIsbn(isbn: string): void
  fillForm(book: Book): void
  /** Clears the result, and ignores a reply that is still on its way. */
  resetLookup(): void
}

function getErrorState(error: Error): BookLookupState {
  const code = error instanceof ApiError ? error.code : null
  if (code === "not_found") return { status: "missing" }
  const isInvalid = code === "invalid_isbn" || code === "invalid_isbn_check_digit"
  return { status: isInvalid ? "invalid" : "failed", error }
}

export function useBookLookup(form: UseFormReturn<SourceContent>): BookLookup {
  const account = useAccount()
  const [state, setState] = useState<BookLookupState>({ status: "idle" })
  const { mutate, reset } = useMutation({ mutationFn: (isbn: string) => findBook(account, isbn) })

  function fillForm(book: Book): void {
    const content = applyBook(form.getValues(), book)
    for (const name of ["name", "author", "kind"] as const) {
      form.setValue(name, content[name], { shouldValidate: true })
    }
    setState({ status: "filled" })
  }

  function lookUpIsbn(isbn: string): void {
    setState({ status: "pending" })
    // Unlike the hook's callbacks, these run only for the latest call and not after `reset`.
    mutate(isbn, {
      onSuccess: book => {
        if (wouldOverwriteText(form.getValues(), book)) setState({ status: "offered", book })
        else fillForm(book)
      },
      onError: error => setState(getErrorState(error)),
    })
  }

  function resetLookup(): void {
    reset()
    setState({ status: "idle" })
  }

  return { state, lookUpIsbn, fillForm, resetLookup }
}
