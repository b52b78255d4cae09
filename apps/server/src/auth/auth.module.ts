import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import { UserEntity } from '../database/entities/people.ts';
import { SessionEntity } from '../database/entities/sign-in.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { AuthController } from './auth.controller.ts';
import { AuthGuard } from './auth.guard.ts';
import { AuthService } from './auth.service.ts';
import { CleanUp } from './clean-up.ts';
import { LimitedMailer } from './limited-mailer.ts';
import { RateLimits } from './rate-limits.ts';
import { KeyedHash } from './secrets.ts';
import { Sessions } from './sessions.ts';
import { SignInCodes } from './sign-in-codes.ts';

@Module({
  imports: [SyncModule, TypeOrmModule.forFeature([UserEntity, SessionEntity])],
  controllers: [AuthController],
  providers: [
    { provide: APP_GUARD, useClass: AuthGuard },
    AuthService,
    CleanUp,
    KeyedHash,
    LimitedMailer,
    RateLimits,
    Sessions,
    SignInCodes,
  ],
  exports: [LimitedMailer, SignInCodes],
})
export class AuthModule {}
