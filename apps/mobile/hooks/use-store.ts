import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { App, State, Store } from '@/src/store/store';

export const useAppSelector = useSelector.withTypes<State>();
export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();

export const AppContext = createContext<App | null>(null);

/** For new ids, and for reading the store once in a handler. */
export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs the root above it');
  return app;
}
