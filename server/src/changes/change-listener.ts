import { once } from "node:events"
import { setTimeout as sleep } from "node:timers/promises"
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common"
import pg from "pg"
import { InjectConfig, type ServerConfig } from "../config/server-config.js"
import { CHANGE_CHANNEL } from "./change-channel.js"

const RECONNECT_DELAY_MS = 500
const HEARTBEAT_INTERVAL_MS = 10_000
const CONNECTION_TIMEOUT_MS = 5000

/** Delivers the change notifications of all processes, over one connection outside the pool. */
@Injectable()
export class ChangeListener implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(ChangeListener.name)
  private readonly callbacksByOwnerId = new Map<string, Set<() => void>>()
  private readonly shutdown = new AbortController()
  private listening?: Promise<void>

  constructor(@InjectConfig() private readonly config: ServerConfig) {}

  get isStopped(): boolean {
    return this.shutdown.signal.aborted
  }

  /**
   * Calls `callback` when the account may have changed, and when the server stops. Returns the
   * function that unsubscribes it.
   */
  subscribe(ownerId: string, callback: () => void): () => void {
    const callbacks = this.callbacksByOwnerId.get(ownerId) ?? new Set()
    this.callbacksByOwnerId.set(ownerId, callbacks.add(callback))
    return () => {
      callbacks.delete(callback)
      if (callbacks.size === 0) this.callbacksByOwnerId.delete(ownerId)
    }
  }

  onModuleInit(): void {
    this.listening = this.listenUntilStopped()
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort()
    this.wakeAllAccounts()
    await this.listening
  }

  private async listenUntilStopped(): Promise<void> {
    while (!this.isStopped) {
      try {
        await this.listenUntilDisconnected()
      } catch (error) {
        if (this.isStopped) return
        this.logger.warn({ err: error }, "Change listener disconnected; reconnecting")
        await sleep(RECONNECT_DELAY_MS)
      }
    }
  }

  private async listenUntilDisconnected(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.config.DATABASE_URL,
      application_name: "shawarid-listener",
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    })
    // A lost connection emits several errors. `once` below rejects with the first.
    client.on("error", () => {})
    client.on("notification", ({ payload = "" }) => this.wakeAccount(payload))
    // Detects a connection that was dropped without being closed.
    const heartbeat = setInterval(() => {
      client.query("select 1").catch(error => client.emit("error", error))
    }, HEARTBEAT_INTERVAL_MS)

    try {
      await client.connect()
      await client.query(`listen ${CHANGE_CHANNEL}`)
      // Notifications that were sent while there was no connection are lost.
      this.wakeAllAccounts()
      await once(client, "end", { signal: this.shutdown.signal })
    } finally {
      clearInterval(heartbeat)
      await client.end()
    }
  }

  private wakeAccount(ownerId: string): void {
    this.callbacksByOwnerId.get(ownerId)?.forEach(callback => callback())
  }

  private wakeAllAccounts(): void {
    for (const ownerId of this.callbacksByOwnerId.keys()) this.wakeAccount(ownerId)
  }
}
