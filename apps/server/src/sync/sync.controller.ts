import {
  pullAnswerSchema,
  pullRequestSchema,
  pushAnswerSchema,
  pushRequestSchema,
  type PullAnswer,
  type PullRequest,
  type PushAnswer,
  type PushRequest,
} from '@cardfold/core/protocol';
import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../auth/caller.ts';
import { SyncService } from './sync.service.ts';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  @ApiOkResponse({ standardSchema: pullAnswerSchema })
  pull(
    @UserId() userId: string,
    @Query({ schema: pullRequestSchema }) request: PullRequest,
  ): Promise<PullAnswer> {
    return this.sync.pull(userId, request);
  }

  @Post()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: pushAnswerSchema })
  push(
    @UserId() userId: string,
    @Body({ schema: pushRequestSchema }) request: PushRequest,
  ): Promise<PushAnswer> {
    return this.sync.push(userId, request);
  }
}
