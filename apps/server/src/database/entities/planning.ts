import {
  REMINDER_KINDS,
  REPEATS,
  type Goal,
  type GoalContribution,
  type Note,
  type Reminder,
} from '@cardfold/core/rows';
import { Check, Column, Entity } from 'typeorm';
import { Amount, Moment, OneOf, Reference, SyncedEntity } from './columns.ts';

@Entity('reminders')
@OneOf('Reminder_kind', 'kind', REMINDER_KINDS)
@OneOf('Reminder_repeat', 'repeat', REPEATS)
@Check('Reminder_amount', '"amount" IS NULL OR ("amount" > 0 AND "currency" IS NOT NULL)')
export class ReminderEntity extends SyncedEntity implements Reminder {
  @Reference('users', 'CASCADE') ownerId!: string;
  @Column('text') title!: string;
  @Column('text') kind!: Reminder['kind'];
  @Moment() dueAt!: string;
  @Column('date', { nullable: true }) dueDate!: string | null;
  @Column('text', { nullable: true }) dueTime!: string | null;
  @Column('text') repeat!: Reminder['repeat'];
  @Amount({ nullable: true }) amount!: string | null;
  @Column('char', { length: 3, nullable: true }) currency!: string | null;
  @Reference('accounts', 'SET NULL') accountId!: string | null;
  @Reference('categories', 'SET NULL') categoryId!: string | null;
  @Reference('accounts', 'SET NULL') cardId!: string | null;
  @Column('boolean') followsStatement!: boolean;
  @Column('date', { nullable: true }) settledThrough!: string | null;
  @Column('boolean') active!: boolean;
}

@Entity('goals')
@Check('Goal_amounts', '"target" > 0 AND "saved" >= 0')
export class GoalEntity extends SyncedEntity implements Goal {
  @Reference('users', 'CASCADE') ownerId!: string;
  @Column('text') name!: string;
  @Amount() target!: string;
  @Column('char', { length: 3 }) currency!: string;
  @Column('date', { nullable: true }) targetDate!: string | null;
  @Amount() saved!: string;
}

@Entity('goal_contributions')
@Check('GoalContribution_amount_positive', '"amount" > 0')
export class GoalContributionEntity extends SyncedEntity implements GoalContribution {
  @Reference('users', 'CASCADE') ownerId!: string;
  @Reference('goals', 'CASCADE') goalId!: string;
  @Amount() amount!: string;
  @Column('date') date!: string;
}

@Entity('notes')
export class NoteEntity extends SyncedEntity implements Note {
  @Reference('users', 'CASCADE') ownerId!: string;
  @Column('text') text!: string;
  @Reference('transactions', 'SET NULL') transactionId!: string | null;
}
