import type { RateSnapshot } from '@cardfold/core/money';
import type {
  BudgetPatch,
  CodeRequest,
  ErrorCode,
  Invitation,
  NewBudget,
  PullAnswer,
  PushAnswer,
  VerifyAnswer,
  VerifyRequest,
} from '@cardfold/core/protocol';
import type { Budget, Change, Id } from '@cardfold/core/rows';

export interface Backend {
  requestCode(request: CodeRequest): Promise<void>;
  verify(request: VerifyRequest): Promise<VerifyAnswer>;
  withToken(token: string): UserBackend;
}

export interface UserBackend {
  pull(since: string | null): Promise<PullAnswer>;
  push(groups: Change[][]): Promise<PushAnswer>;
  rates(): Promise<RateSnapshot>;
  createBudget(budget: NewBudget): Promise<Budget>;
  changeBudget(budgetId: Id, patch: BudgetPatch): Promise<void>;
  removeBudget(budgetId: Id): Promise<void>;
  invite(budgetId: Id, invitation: Invitation): Promise<void>;
  withdrawInvitation(budgetId: Id, email: string): Promise<void>;
  dropMember(budgetId: Id, userId: Id): Promise<void>;
  shareAccount(budgetId: Id, accountId: Id): Promise<void>;
  unshareAccount(budgetId: Id, accountId: Id): Promise<void>;
  signOut(): Promise<void>;
  eraseUser(): Promise<void>;
}

/** `offline` stands for any request that got no answer. */
export type FailureCode = ErrorCode | 'offline';

export class BackendError extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode) {
    super(code);
    this.code = code;
  }
}

/** Whatever else fails in a call to the server is this device's storage. */
export const failureOf = (error: unknown): FailureCode | 'storage' =>
  error instanceof BackendError ? error.code : 'storage';
