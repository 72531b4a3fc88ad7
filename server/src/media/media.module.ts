import { Module } from "@nestjs/common"
import { MulterModule } from "@nestjs/platform-express"
import { ChangesModule } from "../changes/changes.module.js"
import { FileRemover } from "./file-remover.js"
import { MediaCleanup } from "./media-cleanup.js"
import { MAX_BYTES, MEDIA_FORMATS, PHONE_MEDIA_FORMATS } from "./media-formats.js"
import { MediaStorage } from "./media-storage.js"
import { MediaController } from "./media.controller.js"
import { MediaService } from "./media.service.js"
import { StorageModule } from "./storage.module.js"

@Module({
  imports: [
    ChangesModule,
    StorageModule,
    MulterModule.registerAsync({
      imports: [StorageModule],
      inject: [MediaStorage],
      useFactory: (storage: MediaStorage) => ({
        dest: storage.uploadDirectory,
        limits: { fileSize: MAX_BYTES.audio, files: 1, fields: 10, fieldSize: 4096 },
      }),
    }),
  ],
  controllers: [MediaController],
  providers: [
    MediaService,
    MediaCleanup,
    FileRemover,
    { provide: MEDIA_FORMATS, useValue: PHONE_MEDIA_FORMATS },
  ],
  exports: [FileRemover],
})
export class MediaModule {}
