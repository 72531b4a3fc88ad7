import { useQuery } from "@tanstack/react-query"
import { useState } from "react"

import { useAccount } from "@/components/app/accountContext"
import { useIsConnected } from "@/components/app/useIsConnected"
import { extractText } from "@/lib/ocr/extractText"

export type PendingExtraction =
  | { state: "running"; uploadRatio: number }
  | { state: "offline" }
  | { state: "empty" }
  | { state: "failed"; error: unknown; retry(): void }

export type TextExtraction = { state: "ready"; text: string } | PendingExtraction

/** Runs while the caller is mounted, and again when a lost connection returns. */
export function useTextExtraction(mediaId: string): TextExtraction {
  const account = useAccount()
  const isConnected = useIsConnected()
  const [uploadRatio, setUploadRatio] = useState(0)
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["extractedText", mediaId],
    queryFn({ signal }) {
      setUploadRatio(0)
      return extractText(account, mediaId, { signal, onUploadProgress: setUploadRatio })
    },
    enabled: isConnected,
    gcTime: 0,
  })

  if (data !== undefined) return data === "" ? { state: "empty" } : { state: "ready", text: data }
  if (!isConnected) return { state: "offline" }
  if (error && !isFetching) return { state: "failed", error, retry: () => void refetch() }
  return { state: "running", uploadRatio }
}
