import { membershipSchema, type Budget, type Membership, type User } from '@cardfold/core/rows';
import { LANGUAGES } from '@cardfold/core/text';
import { Check, Column, Entity, Index, Unique } from 'typeorm';
import { Amount, Moment, OneOf, Reference, SyncedEntity } from './columns.ts';

@Entity('users')
@Unique('User_email_unique', ['email'])
@OneOf('User_language', 'language', LANGUAGES)
export class UserEntity extends SyncedEntity implements User {
  @Column('text') email!: string;
  @Column('char', { length: 3 }) mainCurrency!: string;
  @Column('text') language!: User['language'];
  @Column('boolean') setupDone!: boolean;
  @Moment() createdAt!: string;
  /** The latest stamp in the user's feed. It is no part of the synced row. */
  @Column('bigint', { default: 0, select: false }) head!: number;
}

@Entity('budgets')
@Check('Budget_limit_positive', '"monthlyLimit" > 0')
export class BudgetEntity extends SyncedEntity implements Budget {
  @Reference('users', 'CASCADE') ownerId!: string;
  @Column('text') name!: string;
  @Amount({ nullable: true }) monthlyLimit!: string | null;
  @Column('char', { length: 3 }) currency!: string;
}

@Entity('memberships')
@Unique('Membership_address_unique', ['budgetId', 'email'])
@Index('Membership_email_index', ['email'])
@OneOf('Membership_role', 'role', membershipSchema.shape.role.options)
@OneOf('Membership_status', 'status', membershipSchema.shape.status.options)
@Check('Membership_user_once_joined', `("userId" IS NULL) = ("status" = 'invited')`)
export class MembershipEntity extends SyncedEntity implements Membership {
  @Reference('budgets', 'CASCADE', { indexed: false }) budgetId!: string;
  @Reference('users', 'CASCADE', { nullable: true }) userId!: string | null;
  @Column('text') email!: string;
  @Column('text') role!: Membership['role'];
  @Column('text') status!: Membership['status'];
}
