import { pipeline } from "node:stream/promises"
import {
  Body,
  Controller,
  Get,
  HttpCode,
  Param,
  Post,
  Req,
  Res,
  UploadedFile,
  UseInterceptors,
} from "@nestjs/common"
import { FileInterceptor } from "@nestjs/platform-express"
import { ApiBearerAuth, ApiConsumes, ApiOkResponse, ApiResponse } from "@nestjs/swagger"
import type { Request, Response } from "express"
import { OwnerId } from "../auth/session.js"
import { ApiError } from "../common/api-error.js"
import { idSchema } from "../common/field-schemas.js"
import type { ByteRange } from "./media-storage.js"
import {
  uploadFieldsSchema,
  uploadResultSchema,
  type UploadFields,
  type UploadResult,
} from "./media.schemas.js"
import { MediaService } from "./media.service.js"

const FILE_CONTENT = { "*/*": { schema: { type: "string", format: "binary" } } } as const

@Controller("media")
@ApiBearerAuth()
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Post()
  @HttpCode(200)
  @UseInterceptors(FileInterceptor("file"))
  @ApiConsumes("multipart/form-data")
  @ApiOkResponse({ standardSchema: uploadResultSchema })
  async uploadMedia(
    @OwnerId() ownerId: string,
    @Body({ schema: uploadFieldsSchema }) fields: UploadFields,
    @UploadedFile() file: Express.Multer.File | undefined
  ): Promise<UploadResult> {
    if (!file) throw new ApiError("validation_failed", "file: is required")
    await this.media.storeUpload(ownerId, fields, file)
    return { remoteId: fields.id }
  }

  @Get(":id")
  @ApiOkResponse({ description: "The file.", content: FILE_CONTENT })
  @ApiResponse({ status: 206, description: "The bytes that `Range` names.", content: FILE_CONTENT })
  async downloadMedia(
    @OwnerId() ownerId: string,
    @Param("id", { schema: idSchema }) id: string,
    @Req() request: Request,
    @Res() response: Response
  ): Promise<void> {
    const file = await this.media.getFile(ownerId, id)
    const range = parseRange(request, response, file.bytes)
    const stream = await file.openStream(range)
    if (range) {
      response.status(206).set("Content-Range", `bytes ${range.start}-${range.end}/${file.bytes}`)
    }
    response.set({
      "Accept-Ranges": "bytes",
      "Cache-Control": "private",
      "Content-Length": range ? range.end - range.start + 1 : file.bytes,
      "Content-Type": file.mimeType,
      Vary: "Authorization",
    })
    await pipeline(stream, response).catch((error: NodeJS.ErrnoException) => {
      const wasCancelledByClient = error.code === "ERR_STREAM_PREMATURE_CLOSE"
      if (!wasCancelledByClient) throw error
    })
  }
}

/** A malformed header and a list of ranges are ignored, as RFC 9110 allows. */
function parseRange(request: Request, response: Response, size: number): ByteRange | undefined {
  const ranges = request.range(size, { combine: true })
  if (ranges === -1) {
    response.set("Content-Range", `bytes */${size}`)
    throw new ApiError("range_not_satisfiable", `Range is outside the file's ${size} bytes`)
  }
  return Array.isArray(ranges) && ranges.type === "bytes" && ranges.length === 1
    ? ranges[0]
    : undefined
}
