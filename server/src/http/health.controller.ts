import { Controller, Get } from '@nestjs/common';
import { Database } from '../database/database.js';
import { Permit } from './access.js';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Permit('anyone')
  async check() {
    await this.database.row('SELECT 1');
    return { status: 'ok' };
  }
}
