import type { Pointer } from '@cardfold/core/sync';
import { Column, Entity, ForeignKey, PrimaryColumn, Unique } from 'typeorm';

/** One pointer for each row that a user could ever see. It holds no content, so a pull decides what they get. */
@Entity('feed')
@Unique('Feed_stamp_unique', ['userId', 'stamp'])
export class FeedEntity implements Pointer {
  @PrimaryColumn('uuid') id!: string;
  @PrimaryColumn('text') kind!: Pointer['kind'];
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE', name: 'Feed_userId_fk' })
  userId!: string;
  @Column('bigint') stamp!: number;
}
