import { Module } from "@nestjs/common"
import { serverConfig, type ServerConfig } from "../config/server-config.js"
import { DiskStorage } from "./disk-storage.js"
import { MediaStorage } from "./media-storage.js"

@Module({
  providers: [
    {
      provide: MediaStorage,
      inject: [serverConfig.KEY],
      useFactory: (config: ServerConfig) => new DiskStorage(config.MEDIA_DIRECTORY),
    },
  ],
  exports: [MediaStorage],
})
export class StorageModule {}
