export * from './mailer.ts';
export * from './messages.ts';
