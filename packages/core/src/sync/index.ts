export * from './erase-user.ts';
export * from './feed.ts';
export * from './push.ts';
export { isBuiltInCategory, parentsOf, referencesOf } from './references.ts';
export * from './sharing.ts';
export * from './sign-in.ts';
export * from './world.ts';
