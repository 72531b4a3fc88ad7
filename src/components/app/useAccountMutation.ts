import { useMutation, type UseMutationOptions, type UseMutationResult } from "@tanstack/react-query"

import { showToast } from "@/components/ui/toastStore"
import { getErrorMessage } from "@/i18n/errorMessage"
import type { Account } from "@/lib/account/account"

import { useAccount } from "./accountContext"

/** Runs a write. A failure is shown as a toast unless `options` has its own `onError`. */
export function useAccountMutation<Result, Input = void>(
  write: (account: Account, input: Input) => Promise<Result>,
  options: Pick<UseMutationOptions<Result, Error, Input>, "onSuccess" | "onError"> = {}
): UseMutationResult<Result, Error, Input> {
  const account = useAccount()
  return useMutation({
    mutationFn: input => write(account, input),
    onError: error => showToast({ message: getErrorMessage(error) }),
    ...options,
  })
}
