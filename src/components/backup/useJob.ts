import { useEffect, useRef, useState } from "react"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import type { Account } from "@/lib/account/account"
import { CancelledError, type JobOptions, type Progress } from "@/lib/export/progress"

export type JobState<Result> =
  | { status: "idle" | "cancelled" }
  | { status: "running"; progress: Progress }
  | { status: "failed"; error: Error }
  | { status: "done"; result: Result }

export interface Job<Input, Result> {
  state: JobState<Result>
  start(input: Input): void
  cancel(): void
  reset(): void
}

const INITIAL_PROGRESS: Progress = { stage: "notes", ratio: 0 }

/** Runs an export or an import. Unmounting cancels it. */
export function useJob<Input, Result>(
  run: (account: Account, input: Input, options: JobOptions) => Promise<Result>
): Job<Input, Result> {
  const [progress, setProgress] = useState(INITIAL_PROGRESS)
  const controllerRef = useRef<AbortController>(null)
  const mutation = useAccountMutation(
    (account, { input, signal }: { input: Input; signal: AbortSignal }) =>
      run(account, input, { signal, onProgress: setProgress }),
    // The screen shows the failure.
    { onError: undefined }
  )
  useEffect(() => () => controllerRef.current?.abort(), [])

  function getState(): JobState<Result> {
    if (mutation.isPending) return { status: "running", progress }
    if (mutation.isSuccess) return { status: "done", result: mutation.data }
    if (mutation.error instanceof CancelledError) return { status: "cancelled" }
    return mutation.error ? { status: "failed", error: mutation.error } : { status: "idle" }
  }

  return {
    state: getState(),
    start(input) {
      controllerRef.current?.abort()
      controllerRef.current = new AbortController()
      setProgress(INITIAL_PROGRESS)
      mutation.mutate({ input, signal: controllerRef.current.signal })
    },
    cancel: () => controllerRef.current?.abort(),
    reset: mutation.reset,
  }
}
