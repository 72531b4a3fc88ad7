import { Body, Controller, Delete, Param, Put, Query } from "@nestjs/common"
import { ApiBearerAuth, ApiOkResponse } from "@nestjs/swagger"
import { OwnerId } from "../auth/session.js"
import { idSchema } from "../common/field-schemas.js"
import { deleteMutationSchema, type DeleteMutation } from "../records/record.schemas.js"
import {
  putScienceSchema,
  scienceResultSchema,
  type PutScienceRequest,
  type ScienceResult,
} from "./sciences.schemas.js"
import { SciencesService } from "./sciences.service.js"

@Controller("sciences")
@ApiBearerAuth()
export class SciencesController {
  constructor(private readonly sciences: SciencesService) {}

  @Put(":id")
  @ApiOkResponse({ standardSchema: scienceResultSchema })
  putScience(
    @OwnerId() ownerId: string,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: putScienceSchema }) request: PutScienceRequest
  ): Promise<ScienceResult> {
    return this.sciences.putScience(ownerId, id, request)
  }

  @Delete(":id")
  @ApiOkResponse({ standardSchema: scienceResultSchema })
  deleteScience(
    @OwnerId() ownerId: string,
    @Param("id", { schema: idSchema }) id: string,
    @Query({ schema: deleteMutationSchema }) request: DeleteMutation
  ): Promise<ScienceResult> {
    return this.sciences.deleteScience(ownerId, id, request)
  }
}
