import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { bearerTokenOf, IS_PUBLIC, requestOf } from './caller.ts';
import { Sessions } from './sessions.ts';

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: Sessions,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get<boolean>(IS_PUBLIC, context.getHandler())) return true;
    const request = requestOf(context);
    request.userId = await this.sessions.userOf(bearerTokenOf(request));
    return true;
  }
}
