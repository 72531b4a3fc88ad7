import type { Account } from "@/lib/account/account"
import type { ChangeFeed } from "@/lib/sync/changeFeed"
import { createPuller } from "@/lib/sync/puller"
import { createPusher } from "@/lib/sync/pusher"
import type { SyncState } from "@/lib/sync/syncState"

export interface SyncEngine {
  syncNow(): Promise<void>
  setForeground(isForeground: boolean): void
  /** Starts pushing what a local write has queued. */
  pushChanges(): void
  getClockOffset(): number
  /** Call it after aborting the account's requests. */
  stop(): Promise<void>
}

/** Pushes whenever the device is connected, and polls while it is in the foreground as well. */
export function startSyncEngine(
  account: Account,
  changeFeed: ChangeFeed,
  initialState: SyncState
): SyncEngine {
  const { network } = account.services
  const { status } = account.sync
  let isConnected = status.getState().isOnline
  let isForeground = false
  let isStopped = false

  const pusher = createPusher(account, {
    isConnected: () => isConnected,
    onChange: changeFeed.schedule,
    onReachability: setReachable,
  })
  const puller = createPuller(account, {
    initialState,
    shouldPoll: () => isConnected && isForeground && !isStopped,
    onChange: changeFeed.schedule,
    onReachability: setReachable,
    onRecovery: pusher.retryAll,
  })

  function setReachable(isReachable: boolean): void {
    const isOnline = isReachable && isConnected
    if (isOnline !== status.getState().isOnline) status.setState({ isOnline })
  }

  function setConnected(value: boolean): void {
    if (isStopped) return
    if (value !== isConnected) status.setState({ isOnline: value })
    isConnected = value
    pusher.retryAll()
    puller.restartPolling()
  }

  /** A suspended app misses network events, so ask again. */
  async function refreshConnection(): Promise<void> {
    setConnected(await network.isConnected())
  }

  const unsubscribe = network.subscribe(setConnected)
  pusher.wake()

  return {
    async syncNow() {
      await refreshConnection()
      await pusher.waitUntilIdle()
      if (isConnected && !isStopped) await puller.pullNow()
      await pusher.waitUntilIdle()
      if (!isStopped) await changeFeed.flush()
    },
    setForeground(value) {
      if (value === isForeground) return
      isForeground = value
      if (isForeground) void refreshConnection()
      else puller.restartPolling()
    },
    pushChanges: pusher.wake,
    getClockOffset: puller.getClockOffset,
    async stop() {
      isStopped = true
      unsubscribe()
      await Promise.all([puller.stop(), pusher.stop()])
    },
  }
}
