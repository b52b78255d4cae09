import type { NavigationState } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useApp } from '@/hooks/use-store';

// `useNavigationState` can lag one step behind when a tab is chosen through its parent's params.
const ChosenTab = createContext<string | undefined>(undefined);

export function TabChoice({ state, children }: { state: NavigationState; children: ReactNode }) {
  return <ChosenTab value={state.routes[state.index]?.name}>{children}</ChosenTab>;
}

const hearNothing = () => () => undefined;

/** A tab that is out of sight is not told of edits, so it adds nothing to a Save. It catches up when chosen. */
export function RestingTab({ name, children }: { name: string; children: ReactNode }) {
  const { store } = useApp();
  const chosen = use(ChosenTab) === name;
  return <Provider store={chosen ? store : { ...store, subscribe: hearNothing }}>{children}</Provider>;
}
