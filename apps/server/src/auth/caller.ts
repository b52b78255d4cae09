import { ApiError } from '@cardfold/core/protocol';
import { applyDecorators, createParamDecorator, SetMetadata, type ExecutionContext } from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';

export interface SignedInRequest extends Request {
  userId?: string;
}

export const IS_PUBLIC = Symbol('Public');

/** Opens a route to callers with no token. Every other route is closed. */
export const Public = () => applyDecorators(SetMetadata(IS_PUBLIC, true), ApiSecurity({}));

export const requestOf = (context: ExecutionContext) => context.switchToHttp().getRequest<SignedInRequest>();

export function bearerTokenOf(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('signedOut');
  return token;
}

export const UserId = createParamDecorator((_: unknown, context) => requestOf(context).userId);

export const Token = createParamDecorator((_: unknown, context) => bearerTokenOf(requestOf(context)));
