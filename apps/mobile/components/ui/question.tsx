import { createContext, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './buttons';
import { Label } from './label';
import { Stack } from './layout';
import { Panel } from './panel';

interface Question<Value> {
  title: string;
  message: string;
  /** The first is the main one. With none, the dialog only tells. */
  choices: readonly { value: Value; label: string; destructive?: boolean }[];
  cancel?: string;
}

/** Resolves with the chosen value, or with null if the user backs out. */
type Ask = <const Value>(question: Question<Value>) => Promise<Value | null>;

interface OpenQuestion extends Question<unknown> {
  settle: (choice: number) => void;
}

const AskContext = createContext<Ask>(() =>
  Promise.reject(new Error('useAsk needs a QuestionHost above it')),
);

export const useAsk = (): Ask => use(AskContext);

/** Asks before something that can't be undone. */
export function useConfirm() {
  const ask = useAsk();
  return async ({
    action,
    ...question
  }: Omit<Question<true>, 'choices'> & { action: string }): Promise<boolean> =>
    (await ask({ ...question, choices: [{ value: true, label: action, destructive: true }] })) ?? false;
}

/** The app's one dialog. React Native's own alert does nothing on the web. */
export function QuestionHost({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<OpenQuestion[]>([]);
  const [ask] = useState(
    (): Ask => (question) =>
      new Promise((resolve) => {
        const settle = (choice: number) => resolve(question.choices[choice]?.value ?? null);
        setQueue((waiting) => [...waiting, { ...question, settle }]);
      }),
  );
  const [open] = queue;
  const answer = (choice: number) => {
    setQueue((waiting) => waiting.filter((question) => question !== open));
    open?.settle(choice);
  };

  return (
    <AskContext value={ask}>
      {children}
      {open && (
        <Panel topmost title={open.title} onClose={() => answer(-1)}>
          <Label tone="secondary">{open.message}</Label>
          <Stack gap="sm">
            {open.choices.map(({ label, destructive }, at) => (
              <ActionButton
                key={label}
                label={label}
                tone={destructive ? 'expense' : 'accent'}
                quiet={at > 0}
                onPress={() => answer(at)}
              />
            ))}
            <ActionButton
              quiet
              tone="text"
              label={open.cancel ?? t(open.choices.length > 0 ? 'common.cancel' : 'common.ok')}
              onPress={() => answer(-1)}
            />
          </Stack>
        </Panel>
      )}
    </AskContext>
  );
}
