export { expect } from '@playwright/test';
export { anAccount, anEntry, nextId } from '../../../packages/core/test/builders.ts';
export { freshEmail } from '../../support/client.ts';
export * from './fixtures.ts';
export * from './screens.ts';
