export { ApiClient } from '../../dev/demo/api-client.ts';
export { startInbox } from '../../dev/server/inbox.ts';
export * from './client.ts';
export * from './database.ts';
export * from './spawn-server.ts';
export * from './start-server.ts';
