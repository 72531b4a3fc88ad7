import { Controller, Get, Query } from "@nestjs/common"
import { ApiBearerAuth, ApiOkResponse } from "@nestjs/swagger"
import { CurrentSession, type Session } from "../auth/session.js"
import { syncPageSchema, syncQuerySchema, type SyncPage, type SyncQuery } from "./sync.schemas.js"
import { SyncService } from "./sync.service.js"

@Controller("sync")
@ApiBearerAuth()
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  @ApiOkResponse({ standardSchema: syncPageSchema })
  pullChanges(
    @CurrentSession() session: Session,
    @Query({ schema: syncQuerySchema }) query: SyncQuery
  ): Promise<SyncPage> {
    return this.sync.pullChanges(session, query)
  }
}
