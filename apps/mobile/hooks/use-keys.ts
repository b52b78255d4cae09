import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyHandlers } from './key-handlers';

/** Hears a computer's keyboard while the scope is on top. Only the web has such shortcuts. */
export const useKeys: (scope: RefObject<View | null>, handlers: KeyHandlers) => void = () => undefined;
