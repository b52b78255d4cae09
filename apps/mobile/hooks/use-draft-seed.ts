import type { EntrySeed } from '@/components/entry/entry-seed';

export const useDraftSeed = (_draftId: string | undefined): EntrySeed | null => null;
