export interface SyncStatus {
  /** False without a network, and after a request could not reach the server. */
  isOnline: boolean
  /** Queued records. A note and its media count as one. */
  pendingCount: number
  failedCount: number
  conflictCount: number
  lastSyncedAt: string | null
  /** Set until this device has pulled the whole account once. */
  initialSync: { receivedCount: number; totalCount: number | null } | null
  /** Running uploads and downloads by media id, from 0 to 1. */
  transferProgress: Record<string, number>
}
