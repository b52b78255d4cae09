import { ApiError, type ErrorCode } from '@cardfold/core/protocol';
import { Catch, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Request, Response } from 'express';
import { faultFrames, faultSummary, isOutage } from '../database/faults.ts';

const CODE_BY_STATUS: Record<number, ErrorCode> = { 404: 'notFound', 413: 'tooLarge', 503: 'unavailable' };

interface Issue {
  message: string;
  path?: readonly unknown[];
}

/** Names the first field at fault. */
export function invalidRequest([issue]: readonly Issue[]): ApiError {
  return new ApiError('invalidRequest', [issue?.path?.join('.'), issue?.message].filter(Boolean).join(': '));
}

export function apiErrorOf(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isOutage(error)) return new ApiError('unavailable');
  // The errors of Nest, Express and its body parser all carry a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  return new ApiError(CODE_BY_STATUS[status] ?? (status < 500 ? 'invalidRequest' : 'serverFault'));
}

/** Answers every failure as `{code, message}`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger('Http');

  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    const { status, answer } = apiErrorOf(error);
    if (status >= 500 && !(error instanceof ApiError)) {
      // The route's pattern and never its URL, which can hold an address.
      const { method, route } = http.getRequest<Request>();
      const line = `${method} ${route?.path ?? ''} answered ${status}: ${faultSummary(error)}`;
      if (answer.code === 'serverFault') this.logger.error(`${line}\n${faultFrames(error)}`);
      else this.logger.warn(line);
    }
    const response = http.getResponse<Response>();
    if (response.headersSent) response.destroy();
    else response.status(status).json(answer);
  }
}
