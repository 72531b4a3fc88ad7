import { Body, Controller, Delete, Param, Put, Query } from "@nestjs/common"
import { ApiBearerAuth, ApiOkResponse } from "@nestjs/swagger"
import { OwnerId } from "../auth/session.js"
import { idSchema } from "../common/field-schemas.js"
import { deleteMutationSchema, type DeleteMutation } from "../records/record.schemas.js"
import {
  putSeriesSchema,
  seriesResultSchema,
  type PutSeriesRequest,
  type SeriesResult,
} from "./series.schemas.js"
import { SeriesService } from "./series.service.js"

@Controller("series")
@ApiBearerAuth()
export class SeriesController {
  constructor(private readonly series: SeriesService) {}

  @Put(":id")
  @ApiOkResponse({ standardSchema: seriesResultSchema })
  putSeries(
    @OwnerId() ownerId: string,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: putSeriesSchema }) request: PutSeriesRequest
  ): Promise<SeriesResult> {
    return this.series.putSeries(ownerId, id, request)
  }

  @Delete(":id")
  @ApiOkResponse({ standardSchema: seriesResultSchema })
  deleteSeries(
    @OwnerId() ownerId: string,
    @Param("id", { schema: idSchema }) id: string,
    @Query({ schema: deleteMutationSchema }) request: DeleteMutation
  ): Promise<SeriesResult> {
    return this.series.deleteSeries(ownerId, id, request)
  }
}
