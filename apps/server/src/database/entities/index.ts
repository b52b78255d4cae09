import type { Kind, RowOf } from '@cardfold/core/rows';
import { FeedEntity } from './feed.ts';
import { AccountEntity, CategoryEntity, InstalmentPlanEntity, TransactionEntity } from './ledger.ts';
import { BudgetEntity, MembershipEntity, UserEntity } from './people.ts';
import { GoalContributionEntity, GoalEntity, NoteEntity, ReminderEntity } from './planning.ts';
import { RateSnapshotEntity } from './rate-snapshot.ts';
import { RateLimitEntity, SessionEntity, SignInCodeEntity } from './sign-in.ts';

export const ROW_ENTITIES: { [K in Kind]: new () => RowOf<K> } = {
  user: UserEntity,
  budget: BudgetEntity,
  membership: MembershipEntity,
  account: AccountEntity,
  category: CategoryEntity,
  instalmentPlan: InstalmentPlanEntity,
  transaction: TransactionEntity,
  reminder: ReminderEntity,
  goal: GoalEntity,
  goalContribution: GoalContributionEntity,
  note: NoteEntity,
};

export const EXPIRING_ENTITIES = [SignInCodeEntity, SessionEntity, RateLimitEntity];

export const ENTITIES = [
  ...Object.values(ROW_ENTITIES),
  ...EXPIRING_ENTITIES,
  FeedEntity,
  RateSnapshotEntity,
];
