/**
 * Lets polls wait for a notification about their account. All times are `performance.now()` values.
 *
 * A poll reads its account and then waits. Recent notifications are remembered, so that one which
 * arrives between the two steps is not missed.
 */
export class ChangeWaiters {
  private readonly callbacksByOwnerId = new Map<string, Set<(isNotified: boolean) => void>>()
  private readonly notificationTimes = new Map<string, number>()
  /** Any account may have been notified before this time. */
  private historyStartTime = performance.now()
  private isClosed = false

  /** Resolves with `true` on a notification after `readTime`, or `false` at `deadline` or `close`. */
  async waitForNotification(ownerId: string, readTime: number, deadline: number): Promise<boolean> {
    const timeoutMs = deadline - performance.now()
    if (this.isClosed || timeoutMs <= 0) return false
    if (readTime <= (this.notificationTimes.get(ownerId) ?? this.historyStartTime)) return true

    const callbacks = this.callbacksByOwnerId.get(ownerId) ?? new Set()
    this.callbacksByOwnerId.set(ownerId, callbacks)
    return new Promise(resolve => {
      const finish = (isNotified: boolean): void => {
        clearTimeout(timer)
        callbacks.delete(finish)
        if (callbacks.size === 0) this.callbacksByOwnerId.delete(ownerId)
        resolve(isNotified)
      }
      const timer = setTimeout(finish, timeoutMs, false)
      callbacks.add(finish)
    })
  }

  notifyAccount(ownerId: string): void {
    this.notificationTimes.set(ownerId, performance.now())
    this.callbacksByOwnerId.get(ownerId)?.forEach(finish => finish(true))
  }

  notifyAllAccounts(): void {
    this.clearHistory()
    this.finishAllWaits(true)
  }

  /** Bounds memory. A poll that is between its read and its wait then reads again. */
  clearHistory(): void {
    this.notificationTimes.clear()
    this.historyStartTime = performance.now()
  }

  /** Ends the current waits, and all later ones at once. */
  close(): void {
    this.isClosed = true
    this.finishAllWaits(false)
  }

  private finishAllWaits(isNotified: boolean): void {
    for (const callbacks of this.callbacksByOwnerId.values()) {
      callbacks.forEach(finish => finish(isNotified))
    }
  }
}
