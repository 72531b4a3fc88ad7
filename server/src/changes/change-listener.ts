import { once } from "node:events"
import { setTimeout as sleep } from "node:timers/promises"
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common"
import pg from "pg"
import { InjectConfig, type ServerConfig } from "../config/server-config.js"
import { CHANGE_CHANNEL } from "./change-channel.js"
import { ChangeWaiters } from "./change-waiters.js"

const RECONNECT_DELAY_MS = 500
const HEARTBEAT_INTERVAL_MS = 10_000
const CONNECTION_TIMEOUT_MS = 5000

/** Passes every process's notifications to `ChangeWaiters`, from a connection outside the pool. */
@Injectable()
export class ChangeListener implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(ChangeListener.name)
  private readonly shutdown = new AbortController()
  private listening?: Promise<void>

  constructor(
    @InjectConfig() private readonly config: ServerConfig,
    private readonly waiters: ChangeWaiters
  ) {}

  onModuleInit(): void {
    this.listening = this.listenUntilStopped()
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort()
    this.waiters.close()
    await this.listening
  }

  private async listenUntilStopped(): Promise<void> {
    while (!this.shutdown.signal.aborted) {
      try {
        await this.listenUntilDisconnected()
      } catch (error) {
        if (this.shutdown.signal.aborted) return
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
    client.on("notification", ({ payload = "" }) => this.waiters.notifyAccount(payload))
    const heartbeat = setInterval(() => {
      this.waiters.clearHistory()
      // Detects a connection that was dropped without being closed.
      client.query("select 1").catch(error => client.emit("error", error))
    }, HEARTBEAT_INTERVAL_MS)

    try {
      await client.connect()
      await client.query(`listen ${CHANGE_CHANNEL}`)
      // Notifications that were sent while there was no connection are lost.
      this.waiters.notifyAllAccounts()
      await once(client, "end", { signal: this.shutdown.signal })
    } finally {
      clearInterval(heartbeat)
      await client.end()
    }
  }
}
