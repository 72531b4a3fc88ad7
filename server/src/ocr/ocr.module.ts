import { Module } from "@nestjs/common"
import { OcrController } from "./ocr.controller.js"
import { DEFAULT_POOL_OPTIONS, RecognitionPool } from "./recognition-pool.js"
import { TextRecognizer } from "./text-recognizer.js"

@Module({
  controllers: [OcrController],
  providers: [
    { provide: TextRecognizer, useFactory: () => new RecognitionPool(DEFAULT_POOL_OPTIONS) },
  ],
})
export class OcrModule {}
