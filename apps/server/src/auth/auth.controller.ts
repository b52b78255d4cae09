import {
  codeRequestSchema,
  verifyAnswerSchema,
  verifyRequestSchema,
  type CodeRequest,
  type VerifyAnswer,
  type VerifyRequest,
} from '@cardfold/core/protocol';
import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AuthService } from './auth.service.ts';
import { Public, Token } from './caller.ts';
import { Sessions } from './sessions.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: Sessions,
  ) {}

  @Public()
  @Post('request-code')
  @HttpCode(204)
  requestCode(@Body({ schema: codeRequestSchema }) request: CodeRequest, @Ip() ip: string): Promise<void> {
    return this.auth.requestCode(request, ip);
  }

  @Public()
  @Post('verify')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: verifyAnswerSchema })
  verify(@Body({ schema: verifyRequestSchema }) request: VerifyRequest): Promise<VerifyAnswer> {
    return this.auth.verify(request);
  }

  @Post('sign-out')
  @HttpCode(204)
  signOut(@Token() token: string): Promise<void> {
    return this.sessions.close(token);
  }
}
