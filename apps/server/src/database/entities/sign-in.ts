import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { Language } from '@cardfold/core/text';
import { Reference } from './columns.ts';

/** The one code that an address may use. */
@Entity('sign_in_codes')
export class SignInCodeEntity {
  @PrimaryColumn('text') emailHash!: string;
  @Column('text') codeHash!: string;
  /** That of the e-mail, which a new user starts with. */
  @Column('text') language!: Language;
  @Column('smallint') wrongTries!: number;
  @Column('timestamptz') expiresAt!: Date;
}

@Entity('sessions')
export class SessionEntity {
  @PrimaryColumn('text') tokenHash!: string;
  @Reference('users', 'CASCADE') userId!: string;
  @Column('timestamptz') expiresAt!: Date;
}

@Entity('rate_limits')
export class RateLimitEntity {
  @PrimaryColumn('text') keyHash!: string;
  @Column('integer') uses!: number;
  @Column('timestamptz') expiresAt!: Date;
}
