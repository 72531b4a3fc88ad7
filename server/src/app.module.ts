import { Module } from "@nestjs/common"
import { ConfigModule } from "@nestjs/config"
import { APP_FILTER, APP_GUARD, APP_PIPE } from "@nestjs/core"
import { ScheduleModule } from "@nestjs/schedule"
import { ThrottlerModule } from "@nestjs/throttler"
import { LoggerModule } from "nestjs-pino"
import { AccountModule } from "./account/account.module.js"
import { AuthGuard } from "./auth/auth.guard.js"
import { AuthModule } from "./auth/auth.module.js"
import { CatalogueModule } from "./catalogue/catalogue.module.js"
import { serverConfig } from "./config/server-config.js"
import { DatabaseModule } from "./database/database.module.js"
import { HealthController } from "./health/health.controller.js"
import { ConnectionDrainer } from "./http/connection-drainer.js"
import { ErrorFilter } from "./http/error.filter.js"
import { createLoggerOptions } from "./http/logging.js"
import { createRateLimits, RateLimitGuard } from "./http/rate-limits.js"
import { ValidationPipe } from "./http/validation.pipe.js"
import { MediaModule } from "./media/media.module.js"
import { NotesModule } from "./notes/notes.module.js"
import { OcrModule } from "./ocr/ocr.module.js"
import { SciencesModule } from "./sciences/sciences.module.js"
import { SeriesModule } from "./series/series.module.js"
import { SourcesModule } from "./sources/sources.module.js"
import { SyncModule } from "./sync/sync.module.js"

@Module({
  imports: [
    ConfigModule.forRoot({ isGlobal: true, load: [serverConfig] }),
    LoggerModule.forRootAsync({ inject: [serverConfig.KEY], useFactory: createLoggerOptions }),
    ThrottlerModule.forRootAsync({ inject: [serverConfig.KEY], useFactory: createRateLimits }),
    ScheduleModule.forRoot(),
    DatabaseModule,
    AuthModule,
    AccountModule,
    SyncModule,
    NotesModule,
    SourcesModule,
    SciencesModule,
    SeriesModule,
    MediaModule,
    OcrModule,
    CatalogueModule,
  ],
  controllers: [HealthController],
  providers: [
    ConnectionDrainer,
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_PIPE, useClass: ValidationPipe },
    // Guards run in this order, and the rate limit depends on the session.
    { provide: APP_GUARD, useClass: AuthGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
  ],
})
export class AppModule {}
