import { Controller, HttpCode, Post, Res, UploadedFile, UseInterceptors } from "@nestjs/common"
import { FileInterceptor } from "@nestjs/platform-express"
import { ApiBearerAuth, ApiBody, ApiConsumes, ApiOkResponse } from "@nestjs/swagger"
import { minutes, Throttle } from "@nestjs/throttler"
import type { Response } from "express"
import { ApiError } from "../common/api-error.js"
import { MAX_BYTES } from "../media/media-formats.js"
import { ocrResultSchema, type OcrResult } from "./ocr.schemas.js"
import { TextRecognizer } from "./text-recognizer.js"

/** The image is held in memory and never stored. */
const UPLOAD_OPTIONS = { limits: { fileSize: MAX_BYTES.image, files: 1, fields: 0 } }

@Controller("ocr")
@ApiBearerAuth()
export class OcrController {
  constructor(private readonly recognizer: TextRecognizer) {}

  @Post()
  @HttpCode(200)
  @Throttle({ default: { limit: 20, ttl: minutes(1) } })
  @UseInterceptors(FileInterceptor("file", UPLOAD_OPTIONS))
  @ApiConsumes("multipart/form-data")
  @ApiBody({
    schema: {
      type: "object",
      required: ["file"],
      properties: { file: { type: "string", format: "binary", description: "JPEG, PNG or WebP." } },
    },
  })
  @ApiOkResponse({ standardSchema: ocrResultSchema })
  async recognizeText(
    @UploadedFile() file: Express.Multer.File | undefined,
    @Res({ passthrough: true }) response: Response
  ): Promise<OcrResult> {
    if (!file) throw new ApiError("validation_failed", "file: is required")
    const disconnection = new AbortController()
    response.once("close", () => disconnection.abort())
    return { text: await this.recognizer.recognizeText(file.buffer, disconnection.signal) }
  }
}
