import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { keyboardManners } from '@/components/ui/keyboardManners';
import { layout } from '@/components/ui/layout';
import { MenuNote } from '@/components/ui/MenuItem';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/theme';
import { foldQuery } from '@/context/catalog/names';
import { useTopOnChange } from '@/hooks/useTopOnChange';

interface Props<Item> {
  searchLabel: string;
  emptyNote: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Enter in the search field picks the first match. */
  onPick: (item: Item) => void;
}

export function SearchableMenu<Item extends { searchNames: string }>(props: Props<Item>) {
  const { searchLabel, emptyNote, items, keyOf, renderItem, onPick } = props;
  const [typed, setTyped] = useState('');
  const inputRef = useRef<TextInput>(null);
  const query = foldQuery(typed);
  const listRef = useRef<LegendListRef>(null);
  useTopOnChange(listRef, query);

  const matches = useMemo(() => {
    const found = items.filter(({ searchNames }) => searchNames.includes(query));
    const leads = ({ searchNames }: Item) => searchNames.startsWith(query);
    return [...found.filter(leads), ...found.filter((item) => !leads(item))];
  }, [items, query]);

  useEffect(() => {
    // A frame later, so that the sheet has noted where to return the focus. On phones a keyboard would hide the list.
    const frame = requestAnimationFrame(() => Platform.OS === 'web' && inputRef.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, []);

  return (
    <View style={styles.menu}>
      <SearchField
        ref={inputRef}
        label={searchLabel}
        testID="menu-search"
        value={typed}
        onChangeText={setTyped}
        blurOnSubmit={false}
        onSubmitEditing={() => query !== '' && matches.length > 0 && onPick(matches[0])}
        frameStyle={styles.search}
      />
      <LegendList
        data={matches}
        ref={listRef}
        extraData={renderItem}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderItem(item)}
        estimatedItemSize={51}
        recycleItems={false}
        {...keyboardManners}
        ListEmptyComponent={items.length > 0 ? <MenuNote>{emptyNote}</MenuNote> : null}
        style={layout.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { height: 440, flexShrink: 1 },
  search: { marginHorizontal: space.lg, marginBottom: space.xs },
});
