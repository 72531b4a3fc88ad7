import { Body, Controller, Delete, Param, Put, Query } from "@nestjs/common"
import { ApiBearerAuth, ApiOkResponse } from "@nestjs/swagger"
import { OwnerId } from "../auth/session.js"
import { idSchema } from "../common/field-schemas.js"
import { deleteMutationSchema, type DeleteMutation } from "../records/record.schemas.js"
import {
  putSourceSchema,
  sourceResultSchema,
  type PutSourceRequest,
  type SourceResult,
} from "./sources.schemas.js"
import { SourcesService } from "./sources.service.js"

@Controller("sources")
@ApiBearerAuth()
export class SourcesController {
  constructor(private readonly sources: SourcesService) {}

  @Put(":id")
  @ApiOkResponse({ standardSchema: sourceResultSchema })
  putSource(
    @OwnerId() ownerId: string,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: putSourceSchema }) request: PutSourceRequest
  ): Promise<SourceResult> {
    return this.sources.putSource(ownerId, id, request)
  }

  @Delete(":id")
  @ApiOkResponse({ standardSchema: sourceResultSchema })
  deleteSource(
    @OwnerId() ownerId: string,
    @Param("id", { schema: idSchema }) id: string,
    @Query({ schema: deleteMutationSchema }) request: DeleteMutation
  ): Promise<SourceResult> {
    return this.sources.deleteSource(ownerId, id, request)
  }
}
