import type { RateSnapshot } from '@cardfold/core/money';
import { Controller, Get } from '@nestjs/common';
import { RatesService } from './rates.service.ts';

@Controller('rates')
export class RatesController {
  constructor(private readonly rates: RatesService) {}

  @Get()
  latest(): Promise<RateSnapshot> {
    return this.rates.latest();
  }
}
