import type { Account } from "@/lib/account/account"
import { getData } from "@/lib/api/client"
import { ApiError } from "@/lib/api/errors"
import { uploadMedia } from "@/lib/media/uploadMedia"
import type { Mutation, MutationResult } from "@/lib/sync/mutations"

const RECORD_PATHS = {
  note: "/notes/{id}",
  source: "/sources/{id}",
  science: "/sciences/{id}",
  series: "/series/{id}",
} as const

async function sendRequest(account: Account, mutation: Mutation): Promise<MutationResult> {
  const { kind, recordId, mutationId, baseVersion, queuedAt, fields } = mutation
  if (kind === "media") {
    await uploadMedia(account, recordId)
    return { appliedVersion: null }
  }
  if (kind === "preferences") {
    const user = await getData(account.api.PUT("/account", { body: JSON.parse(fields!) }))
    return { record: user, appliedVersion: null }
  }

  const path = { id: recordId }
  const call =
    fields === null
      ? account.api.DELETE(RECORD_PATHS[kind], {
          params: { path, query: { mutationId, baseVersion, deletedAt: queuedAt } },
        })
      : account.api.PUT(RECORD_PATHS[kind], {
          params: { path },
          body: { ...JSON.parse(fields), mutationId, baseVersion },
        })
  const result = await getData(call)
  if ("note" in result) return { ...result, record: result.note }
  if ("source" in result) return { ...result, record: result.source }
  if ("science" in result) return { ...result, record: result.science }
  return { ...result, record: result.series }
}

/** Resolves only when the API itself has confirmed `mutation`. */
export async function sendMutation(account: Account, mutation: Mutation): Promise<MutationResult> {
  const result = await sendRequest(account, mutation)
  if (mutation.kind !== "media" && result.record?.id !== mutation.recordId) {
    throw new ApiError("unexpected_response", 200)
  }
  return result
}
