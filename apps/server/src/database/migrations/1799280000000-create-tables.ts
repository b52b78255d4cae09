import type { MigrationInterface, QueryRunner } from 'typeorm';

const SYNCED = '"id" uuid PRIMARY KEY, "updatedAt" timestamptz(3) NOT NULL, "deleted" boolean NOT NULL';

const TABLES = `
CREATE TABLE users (
  ${SYNCED},
  "email" text NOT NULL,
  "mainCurrency" char(3) NOT NULL,
  "language" text NOT NULL,
  "setupDone" boolean NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  "head" bigint DEFAULT 0 NOT NULL,
  CONSTRAINT "User_email_unique" UNIQUE ("email"),
  CONSTRAINT "User_language" CHECK ("language" IN ('en', 'de', 'fr', 'tr', 'ru'))
);

CREATE TABLE budgets (
  ${SYNCED},
  "ownerId" uuid NOT NULL CONSTRAINT "Budget_ownerId_fk" REFERENCES users ON DELETE CASCADE,
  "name" text NOT NULL,
  "monthlyLimit" numeric,
  "currency" char(3) NOT NULL,
  CONSTRAINT "Budget_limit_positive" CHECK ("monthlyLimit" > 0)
);
CREATE INDEX "Budget_ownerId_index" ON budgets ("ownerId");

CREATE TABLE memberships (
  ${SYNCED},
  "budgetId" uuid NOT NULL CONSTRAINT "Membership_budgetId_fk" REFERENCES budgets ON DELETE CASCADE,
  "userId" uuid CONSTRAINT "Membership_userId_fk" REFERENCES users ON DELETE CASCADE,
  "email" text NOT NULL,
  "role" text NOT NULL,
  "status" text NOT NULL,
  CONSTRAINT "Membership_address_unique" UNIQUE ("budgetId", "email"),
  CONSTRAINT "Membership_role" CHECK ("role" IN ('owner', 'editor', 'viewer')),
  CONSTRAINT "Membership_status" CHECK ("status" IN ('invited', 'active', 'removed')),
  CONSTRAINT "Membership_user_once_joined" CHECK (("userId" IS NULL) = ("status" = 'invited'))
);
CREATE INDEX "Membership_userId_index" ON memberships ("userId") WHERE "userId" IS NOT NULL;
CREATE INDEX "Membership_email_index" ON memberships ("email");

CREATE TABLE accounts (
  ${SYNCED},
  "ownerId" uuid NOT NULL CONSTRAINT "Account_ownerId_fk" REFERENCES users ON DELETE CASCADE,
  "budgetId" uuid CONSTRAINT "Account_budgetId_fk" REFERENCES budgets ON DELETE SET NULL,
  "name" text NOT NULL,
  "type" text NOT NULL,
  "currency" char(3) NOT NULL,
  "openingBalance" numeric NOT NULL,
  "openedOn" date,
  "color" text NOT NULL,
  "archived" boolean NOT NULL,
  "last4" text,
  "creditLimit" numeric,
  "statementDay" json,
  "dueDay" json,
  "openingBilled" numeric,
  "minimumPercent" double precision,
  "payFromAccountId" uuid CONSTRAINT "Account_payFromAccountId_fk" REFERENCES accounts ON DELETE SET NULL,
  "movedDates" json,
  "earlierDays" json,
  CONSTRAINT "Account_type" CHECK ("type" IN ('credit', 'debit', 'cash', 'bank', 'savings')),
  CONSTRAINT "Account_card_amounts" CHECK ("creditLimit" >= 0 AND "openingBilled" >= 0)
);
CREATE INDEX "Account_ownerId_index" ON accounts ("ownerId");
CREATE INDEX "Account_budgetId_index" ON accounts ("budgetId") WHERE "budgetId" IS NOT NULL;
CREATE INDEX "Account_payFromAccountId_index" ON accounts ("payFromAccountId")
  WHERE "payFromAccountId" IS NOT NULL;

CREATE TABLE categories (
  ${SYNCED},
  "ownerId" uuid CONSTRAINT "Category_ownerId_fk" REFERENCES users ON DELETE CASCADE,
  "name" text,
  "kind" text NOT NULL,
  "icon" text NOT NULL,
  "builtIn" boolean NOT NULL,
  "builtInId" uuid CONSTRAINT "Category_builtInId_fk" REFERENCES categories ON DELETE CASCADE,
  "hidden" boolean NOT NULL,
  CONSTRAINT "Category_kind" CHECK ("kind" IN ('expense', 'income')),
  CONSTRAINT "Category_owned" CHECK ("ownerId" IS NOT NULL OR "builtIn"),
  CONSTRAINT "Category_named" CHECK ("name" IS NOT NULL OR "builtInId" IS NOT NULL)
);
CREATE INDEX "Category_ownerId_index" ON categories ("ownerId") WHERE "ownerId" IS NOT NULL;
CREATE INDEX "Category_builtInId_index" ON categories ("builtInId") WHERE "builtInId" IS NOT NULL;

CREATE TABLE instalment_plans (
  ${SYNCED},
  "accountId" uuid NOT NULL CONSTRAINT "InstalmentPlan_accountId_fk" REFERENCES accounts ON DELETE CASCADE,
  "total" numeric NOT NULL,
  "count" smallint NOT NULL,
  "firstDate" date NOT NULL,
  "firstIndex" smallint NOT NULL,
  "paidOffOn" date,
  CONSTRAINT "InstalmentPlan_total_positive" CHECK ("total" > 0),
  CONSTRAINT "InstalmentPlan_indexes" CHECK ("firstIndex" BETWEEN 1 AND "count")
);
CREATE INDEX "InstalmentPlan_accountId_index" ON instalment_plans ("accountId");

CREATE TABLE transactions (
  ${SYNCED},
  "accountId" uuid CONSTRAINT "Transaction_accountId_fk" REFERENCES accounts ON DELETE CASCADE,
  "type" text NOT NULL,
  "amount" numeric NOT NULL,
  "toAccountId" uuid CONSTRAINT "Transaction_toAccountId_fk" REFERENCES accounts ON DELETE CASCADE,
  "toAmount" numeric,
  "categoryId" uuid CONSTRAINT "Transaction_categoryId_fk" REFERENCES categories ON DELETE SET NULL,
  "date" date NOT NULL,
  "note" text,
  "instalmentPlanId" uuid CONSTRAINT "Transaction_instalmentPlanId_fk"
    REFERENCES instalment_plans ON DELETE CASCADE,
  "instalmentIndex" smallint,
  "source" text NOT NULL,
  "refund" boolean NOT NULL,
  "adjustment" boolean NOT NULL,
  "createdBy" uuid CONSTRAINT "Transaction_createdBy_fk" REFERENCES users ON DELETE SET NULL,
  CONSTRAINT "Transaction_type" CHECK ("type" IN ('expense', 'income', 'transfer')),
  CONSTRAINT "Transaction_source" CHECK ("source" IN ('manual', 'notification', 'reminder')),
  CONSTRAINT "Transaction_amounts_positive" CHECK ("amount" > 0 AND "toAmount" > 0),
  CONSTRAINT "Transaction_sides_differ" CHECK ("accountId" IS DISTINCT FROM "toAccountId"),
  CONSTRAINT "Transaction_receiver_of_transfer" CHECK ("toAccountId" IS NULL OR "type" = 'transfer'),
  CONSTRAINT "Transaction_received_amount" CHECK (("toAccountId" IS NULL) = ("toAmount" IS NULL)),
  CONSTRAINT "Transaction_instalment_index" CHECK (("instalmentPlanId" IS NULL) = ("instalmentIndex" IS NULL)),
  CONSTRAINT "Transaction_refund_is_income" CHECK (NOT "refund" OR "type" = 'income')
);
CREATE INDEX "Transaction_accountId_index" ON transactions ("accountId", "deleted");
CREATE INDEX "Transaction_toAccountId_index" ON transactions ("toAccountId", "deleted")
  WHERE "toAccountId" IS NOT NULL;
CREATE INDEX "Transaction_categoryId_index" ON transactions ("categoryId", "accountId", "deleted")
  WHERE "categoryId" IS NOT NULL;
CREATE INDEX "Transaction_instalmentPlanId_index" ON transactions ("instalmentPlanId")
  WHERE "instalmentPlanId" IS NOT NULL;
CREATE INDEX "Transaction_createdBy_index" ON transactions ("createdBy") WHERE "createdBy" IS NOT NULL;

CREATE TABLE reminders (
  ${SYNCED},
  "ownerId" uuid NOT NULL CONSTRAINT "Reminder_ownerId_fk" REFERENCES users ON DELETE CASCADE,
  "title" text NOT NULL,
  "kind" text NOT NULL,
  "dueAt" timestamptz(3) NOT NULL,
  "dueDate" date,
  "dueTime" text,
  "repeat" text NOT NULL,
  "amount" numeric,
  "currency" char(3),
  "accountId" uuid CONSTRAINT "Reminder_accountId_fk" REFERENCES accounts ON DELETE SET NULL,
  "categoryId" uuid CONSTRAINT "Reminder_categoryId_fk" REFERENCES categories ON DELETE SET NULL,
  "cardId" uuid CONSTRAINT "Reminder_cardId_fk" REFERENCES accounts ON DELETE SET NULL,
  "followsStatement" boolean NOT NULL,
  "settledThrough" date,
  "active" boolean NOT NULL,
  CONSTRAINT "Reminder_kind" CHECK ("kind" IN ('bill', 'rent', 'card_payment', 'task')),
  CONSTRAINT "Reminder_repeat" CHECK ("repeat" IN ('none', 'daily', 'weekly', 'monthly', 'yearly')),
  CONSTRAINT "Reminder_amount" CHECK ("amount" IS NULL OR ("amount" > 0 AND "currency" IS NOT NULL))
);
CREATE INDEX "Reminder_ownerId_index" ON reminders ("ownerId");
CREATE INDEX "Reminder_accountId_index" ON reminders ("accountId") WHERE "accountId" IS NOT NULL;
CREATE INDEX "Reminder_categoryId_index" ON reminders ("categoryId") WHERE "categoryId" IS NOT NULL;
CREATE INDEX "Reminder_cardId_index" ON reminders ("cardId") WHERE "cardId" IS NOT NULL;

CREATE TABLE goals (
  ${SYNCED},
  "ownerId" uuid NOT NULL CONSTRAINT "Goal_ownerId_fk" REFERENCES users ON DELETE CASCADE,
  "name" text NOT NULL,
  "target" numeric NOT NULL,
  "currency" char(3) NOT NULL,
  "targetDate" date,
  "saved" numeric NOT NULL,
  CONSTRAINT "Goal_amounts" CHECK ("target" > 0 AND "saved" >= 0)
);
CREATE INDEX "Goal_ownerId_index" ON goals ("ownerId");

CREATE TABLE goal_contributions (
  ${SYNCED},
  "ownerId" uuid NOT NULL CONSTRAINT "GoalContribution_ownerId_fk" REFERENCES users ON DELETE CASCADE,
  "goalId" uuid NOT NULL CONSTRAINT "GoalContribution_goalId_fk" REFERENCES goals ON DELETE CASCADE,
  "amount" numeric NOT NULL,
  "date" date NOT NULL,
  CONSTRAINT "GoalContribution_amount_positive" CHECK ("amount" > 0)
);
CREATE INDEX "GoalContribution_ownerId_index" ON goal_contributions ("ownerId");
CREATE INDEX "GoalContribution_goalId_index" ON goal_contributions ("goalId");

CREATE TABLE notes (
  ${SYNCED},
  "ownerId" uuid NOT NULL CONSTRAINT "Note_ownerId_fk" REFERENCES users ON DELETE CASCADE,
  "text" text NOT NULL,
  "transactionId" uuid CONSTRAINT "Note_transactionId_fk" REFERENCES transactions ON DELETE SET NULL
);
CREATE INDEX "Note_ownerId_index" ON notes ("ownerId");
CREATE INDEX "Note_transactionId_index" ON notes ("transactionId") WHERE "transactionId" IS NOT NULL;

CREATE TABLE feed (
  "id" uuid NOT NULL,
  "kind" text NOT NULL,
  "userId" uuid NOT NULL CONSTRAINT "Feed_userId_fk" REFERENCES users ON DELETE CASCADE,
  "stamp" bigint NOT NULL,
  PRIMARY KEY ("id", "kind", "userId"),
  CONSTRAINT "Feed_stamp_unique" UNIQUE ("userId", "stamp")
);

CREATE TABLE sign_in_codes (
  "emailHash" text PRIMARY KEY,
  "codeHash" text NOT NULL,
  "language" text NOT NULL,
  "wrongTries" smallint NOT NULL,
  "expiresAt" timestamptz NOT NULL
);

CREATE TABLE sessions (
  "tokenHash" text PRIMARY KEY,
  "userId" uuid NOT NULL CONSTRAINT "Session_userId_fk" REFERENCES users ON DELETE CASCADE,
  "expiresAt" timestamptz NOT NULL
);
CREATE INDEX "Session_userId_index" ON sessions ("userId");

CREATE TABLE rate_limits (
  "keyHash" text PRIMARY KEY,
  "uses" integer NOT NULL,
  "expiresAt" timestamptz NOT NULL
);

CREATE TABLE rate_snapshots (
  "id" smallint PRIMARY KEY,
  "snapshot" jsonb NOT NULL,
  CONSTRAINT "rate_snapshots_one_row" CHECK (id = 1)
);
`;

export class CreateTables1799280000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(TABLES);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE rate_snapshots, rate_limits, sessions, sign_in_codes, feed, notes, goal_contributions, goals,
        reminders, transactions, instalment_plans, categories, accounts, memberships, budgets, users`);
  }
}
