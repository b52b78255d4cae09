import type { RateSnapshot } from '@cardfold/core/money';
import { field } from '@cardfold/core/rows';
import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import * as z from 'zod';
import { RatesService } from './rates.service.ts';

const snapshotSchema: z.ZodType<RateSnapshot> = z.object({
  base: field.currency,
  rates: z.record(field.currency, z.number().positive()),
  fetchedAt: field.moment,
});

@Controller('rates')
export class RatesController {
  constructor(private readonly rates: RatesService) {}

  @Get()
  @ApiOkResponse({ standardSchema: snapshotSchema })
  latest(): Promise<RateSnapshot> {
    return this.rates.latest();
  }
}
