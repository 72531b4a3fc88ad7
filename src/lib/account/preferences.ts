import type { Account } from "@/lib/account/account"
import type { Preferences } from "@/lib/account/preferencesTable"
import { queueChanges } from "@/lib/sync/queue"

export const DEFAULT_PREFERENCES: Preferences = { theme: "system", textScale: 1 }

export async function getPreferences(account: Account): Promise<Preferences> {
  const preferences = await account.database.queryOne<Preferences>(
    "SELECT theme, text_scale AS textScale FROM preferences"
  )
  return preferences ?? DEFAULT_PREFERENCES
}

export function savePreferences(
  account: Account,
  { theme, textScale }: Preferences
): Promise<void> {
  return account.commit(transaction =>
    queueChanges(account, transaction, "preferences", [
      { id: account.user.id, fields: { theme, textScale } },
    ])
  )
}
