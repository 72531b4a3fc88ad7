import type { Account } from "@/lib/account/account"

export function getExportDirectory(account: Account): string {
  return `${account.directory}/exports`
}

/** An export stays until the next one or the next launch: the app that received it may still be reading. */
export function removeExports(account: Account): Promise<void> {
  return account.services.files.remove(getExportDirectory(account))
}
