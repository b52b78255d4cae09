import { applyDecorators } from '@nestjs/common';
import { Check, Column, ForeignKey, Index, PrimaryColumn } from 'typeorm';

/** A timestamp that rows hold as ISO text. */
export const Moment = () =>
  Column({
    type: 'timestamptz',
    precision: 3,
    transformer: { to: (iso: string) => iso, from: (date: Date) => date.toISOString() },
  });

/** With no fixed scale, PostgreSQL gives an amount back with exactly the decimals that it was stored with. */
export const Amount = ({ nullable = false } = {}) => Column('numeric', { nullable });

type OnDelete = 'CASCADE' | 'SET NULL';

/** An id in another table. It gets an index, which deleting from that table needs, unless one already leads with it. */
export function Reference(
  table: string,
  onDelete: OnDelete,
  { nullable = onDelete === 'SET NULL', indexed = true } = {},
): PropertyDecorator {
  return (target, property) => {
    const name = `${target.constructor.name.replace(/Entity$/, '')}_${String(property)}`;
    applyDecorators(Column('uuid', { nullable }), ForeignKey(table, { onDelete, name: `${name}_fk` }))(
      target,
      property,
    );
    const where = nullable ? `"${String(property)}" IS NOT NULL` : undefined;
    if (indexed) Index(`${name}_index`, { where })(target, property);
  };
}

export const OneOf = (name: string, column: string, values: readonly string[]) =>
  Check(name, `"${column}" IN (${values.map((value) => `'${value}'`).join(', ')})`);

export abstract class SyncedEntity {
  @PrimaryColumn('uuid') id!: string;
  @Moment() updatedAt!: string;
  @Column('boolean') deleted!: boolean;
}
