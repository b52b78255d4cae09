import { readdirSync, readFileSync } from 'node:fs';
import type { Payment } from '../src/notices/index.ts';

export interface NoticeCase extends Partial<Omit<Payment, 'instalments'>> {
  id: string;
  title: string;
  text: string;
  expect: 'secret' | 'draft' | 'ignore';
  tags: string[];
}

const folder = new URL('../src/notices/cases/', import.meta.url);

export const noticeCases: NoticeCase[] = readdirSync(folder)
  .flatMap((file) => readFileSync(new URL(file, folder), 'utf8').trim().split('\n'))
  .map((line) => JSON.parse(line) as NoticeCase);
