import { Controller, Get, Logger } from "@nestjs/common"
import { ApiOkResponse } from "@nestjs/swagger"
import { SkipThrottle } from "@nestjs/throttler"
import { sql } from "drizzle-orm"
import { z } from "zod"
import { Public } from "../auth/session.js"
import { ApiError } from "../common/api-error.js"
import { Database } from "../database/database.js"

const healthSchema = z.object({ status: z.literal("ok") }).meta({ id: "Health" })

@Controller("health")
@SkipThrottle()
export class HealthController {
  private readonly logger = new Logger(HealthController.name)

  constructor(private readonly database: Database) {}

  @Get()
  @Public()
  @ApiOkResponse({ standardSchema: healthSchema })
  async checkHealth(): Promise<z.infer<typeof healthSchema>> {
    try {
      await this.database.orm.execute(sql`select 1`)
    } catch (error) {
      this.logger.error({ err: error }, "Database at DATABASE_URL is unreachable")
      throw new ApiError("service_unavailable", "The database is unreachable")
    }
    return { status: "ok" }
  }
}
