import { matchesSearch } from '@cardfold/core/text';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useIsWide } from '@/hooks/use-look';
import { Glyph } from './glyph';
import { Label } from './label';
import { ListItem, ListSurface } from './list-item';
import { Panel } from './panel';
import { SearchBox } from './text-box';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface ChoicePanelProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  searchable?: boolean;
  onChoose: (value: Value) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

/** Picks one of a list. */
export function ChoicePanel<Value>({
  title,
  choices,
  value,
  searchable,
  onChoose,
  onClose,
}: ChoicePanelProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const search = useRef<TextInput>(null);
  const wide = useIsWide();
  const found = choices.filter(({ label, detail }) => matchesSearch(`${label} ${detail ?? ''}`, query));
  const choose = (choice: Choice<Value> | undefined) => {
    if (!choice) return;
    onClose();
    onChoose(choice.value);
  };

  return (
    <Panel
      title={title}
      onClose={onClose}
      focusRef={wide ? search : undefined}
      pinned={
        searchable && (
          <SearchBox
            ref={search}
            label={t('common.search')}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() => choose(found.length === 1 ? found[0] : undefined)}
          />
        )
      }
    >
      {found.length === 0 ? (
        <Label tone="secondary" centered>
          {t('common.noMatches')}
        </Label>
      ) : (
        <View role="radiogroup" aria-label={title}>
          <ListSurface>
            {found.map((choice) => (
              <ListItem
                key={String(choice.value)}
                role="radio"
                aria-checked={choice.value === value}
                title={choice.label}
                detail={choice.detail}
                leading={choice.leading}
                trailing={choice.value === value && <Glyph icon="checkmark-circle" tone="accent" size={24} />}
                onPress={() => choose(choice)}
              />
            ))}
          </ListSurface>
        </View>
      )}
    </Panel>
  );
}
