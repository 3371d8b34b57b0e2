import { Catch, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { Refusal } from './refusal.js';

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const { status, body } = error instanceof Refusal ? error : this.refusalFor(error);
    host.switchToHttp().getResponse<Response>().status(status).json(body);
  }

  private refusalFor(error: unknown): Refusal {
    const {
      status = 500,
      name,
      code,
      stack = '',
    } = error as NodeJS.ErrnoException & { status?: number };
    if (status === 404) return new Refusal(404, 'not_found');
    if (status === 413) return new Refusal(413, 'body_too_large');
    if (status < 500) return new Refusal(status, 'bad_request');

    // The message is left out, because a database error quotes the values it was given.
    const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
    this.logger.error({ error: name, code, frames });
    return new Refusal(500, 'server_error');
  }
}
