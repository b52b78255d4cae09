import {
  changeSchema,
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
import * as z from 'zod';
import { UserId } from '../auth/caller.ts';
import { SyncService } from './sync.service.ts';

// The request's schema leaves the rows unread, but the API's description should show them.
const { properties } = z.toJSONSchema(z.object({ groups: z.array(z.array(changeSchema)) }), { io: 'input' });
const describedPush = pushRequestSchema.meta({ properties });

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
  push(@UserId() userId: string, @Body({ schema: describedPush }) request: PushRequest): Promise<PushAnswer> {
    return this.sync.push(userId, request);
  }
}
