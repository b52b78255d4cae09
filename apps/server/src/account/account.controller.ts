import { Controller, Delete, HttpCode } from '@nestjs/common';
import { UserId } from '../auth/caller.ts';
import { AccountService } from './account.service.ts';

@Controller('account')
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Delete()
  @HttpCode(204)
  delete(@UserId() userId: string): Promise<void> {
    return this.account.delete(userId);
  }
}
