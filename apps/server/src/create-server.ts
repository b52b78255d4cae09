import 'reflect-metadata';
import { Module, StandardSchemaValidationPipe, type NestApplicationOptions } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { ScheduleModule } from '@nestjs/schedule';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountModule } from './account/account.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { BudgetsModule } from './budgets/budgets.module.ts';
import { openDatabase } from './database/open-database.ts';
import { HealthModule } from './health/health.module.ts';
import { ErrorFilter, invalidRequest } from './http/errors.ts';
import { jsonBodies } from './http/json-bodies.ts';
import type { Mailer } from './mail/index.ts';
import { OpenApiController } from './openapi/openapi.controller.ts';
import { RatesModule, type RateSource } from './rates/index.ts';
import type { Settings } from './settings.ts';
import { SurroundingsModule } from './surroundings.ts';
import { SyncModule } from './sync/sync.module.ts';
import { serveWebApp } from './web/index.ts';

export interface ServerOptions {
  settings: Settings;
  mailer: Mailer;
  rateSource: RateSource | null;
  /** The folder of the web build, or null to serve the API alone. */
  webRoot: string | null;
  now?: () => number;
  logger?: NestApplicationOptions['logger'];
}

@Module({
  imports: [ScheduleModule.forRoot(), AuthModule, SyncModule, BudgetsModule, AccountModule, HealthModule],
  controllers: [OpenApiController],
})
class AppModule {}

/** Runs the migrations, and gives back the app before it listens. */
export async function createServer({
  settings,
  mailer,
  rateSource,
  webRoot,
  now = Date.now,
  logger = ['warn', 'error', 'fatal'],
}: ServerOptions): Promise<NestExpressApplication> {
  const database = await openDatabase(settings.databaseUrl);
  const imports = [
    SurroundingsModule.register({ settings, mailer, now }),
    TypeOrmModule.forRootAsync({
      useFactory: () => database.options,
      dataSourceFactory: async () => database,
    }),
    RatesModule.register(rateSource),
  ];
  const app = await NestFactory.create<NestExpressApplication>(
    { module: AppModule, imports },
    { logger, bodyParser: false, abortOnError: false },
  );
  app.set('trust proxy', settings.trustProxy);
  // No answer of the API is ever cached, so hashing each one would be wasted.
  app.set('etag', false);
  serveWebApp(app, { webRoot, publicUrl: settings.publicUrl });
  app.use(jsonBodies());
  app.useGlobalPipes(new StandardSchemaValidationPipe({ exceptionFactory: invalidRequest }));
  app.useGlobalFilters(new ErrorFilter());
  app.get(OpenApiController).describe(app, settings.publicUrl);
  return app;
}
