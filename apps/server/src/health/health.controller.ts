import { Controller, Get } from '@nestjs/common';
import { HealthCheckService, TypeOrmHealthIndicator } from '@nestjs/terminus';
import { Public } from '../auth/caller.ts';

const PATIENCE_MS = 5000;

@Controller('health')
export class HealthController {
  constructor(
    private readonly health: HealthCheckService,
    private readonly database: TypeOrmHealthIndicator,
  ) {}

  @Public()
  @Get()
  check() {
    return this.health.check([() => this.database.pingCheck('database').withTimeout(PATIENCE_MS)]);
  }
}
