import type { ReactNode } from 'react';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, View } from 'react-native';
import { Card, Separator } from './card';
import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { PressableRow } from './row';
import { INPUT_DEFAULTS } from './text-field';

export type SearchItem = { id: number; title: string; description: string; value?: string };

type SearchListProps = {
  /** Keep the array's identity stable, since the search index is rebuilt when it changes. */
  items: SearchItem[];
  selectedIds: number[];
  onSelect: (id: number) => void;
  /** Replaces the list, for its loading, empty, error and offline states. */
  placeholder?: ReactNode;
  /** Scrolls with the list, so that it leaves room for the items in a low window. */
  notice?: ReactNode;
};

/** Ignores letter case, accents and the underscores of Indigo's variable names. */
function normalizeText(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036F]/g, '').replaceAll('_', ' ').toLowerCase();
}

/** A virtualized list that is searched by title and ID. Render it in a full-height `Sheet`. */
export function SearchList({ items, selectedIds, onSelect, placeholder, notice }: SearchListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchIndex = useMemo(() => items.map(item => ({ item, text: normalizeText(`${item.title} ${item.id}`) })), [items]);
  const matches = useMemo(() => {
    const terms = normalizeText(deferredQuery).split(' ');
    return searchIndex.filter(entry => terms.every(term => entry.text.includes(term))).map(entry => entry.item);
  }, [searchIndex, deferredQuery]);

  if (placeholder)
    return <Card className="flex-1"><ScrollView contentContainerClassName="grow justify-center">{placeholder}</ScrollView></Card>;

  return (
    <>
      <View className="min-h-12 flex-row items-center gap-2 rounded-2xl bg-control px-4">
        <Icon name="magnify" tone="muted" />
        <TextInput
          {...INPUT_DEFAULTS}
          aria-label={t('common.search')}
          placeholder={t('common.searchPlaceholder')}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          className="min-h-12 min-w-0 flex-1 p-0 font-inter text-[16px] text-foreground outline-0"
        />
      </View>
      <Card className="flex-1">
        <FlashList
          key={deferredQuery}
          data={matches}
          keyExtractor={item => String(item.id)}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={notice ? <View className="p-2">{notice}</View> : null}
          ItemSeparatorComponent={Separator}
          ListEmptyComponent={<EmptyState icon="magnify" title={t('common.noMatches')} description={t('common.noMatchesHelp')} />}
          renderItem={({ item: { id, ...rowProps } }) => {
            const isSelected = selectedIds.includes(id);
            return <PressableRow {...rowProps} isSelected={isSelected} accessory={isSelected ? 'check' : 'none'} onPress={() => onSelect(id)} />;
          }}
        />
      </Card>
    </>
  );
}
