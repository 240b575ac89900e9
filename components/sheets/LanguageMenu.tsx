import { MenuItem } from '@/components/ui/MenuItem';
import { toggled, type ColumnQuery } from '@/context/columns/columnsStore';
import type { Language } from '@/context/languages/languageStore';
import { useColumnChoice } from '@/hooks/useColumnChoice';
import { useLanguages } from '@/hooks/useLanguages';
import { useColumn } from '@/hooks/useStores';
import { SearchableMenu } from './SearchableMenu';

const toggling = (language: Language) => (query: ColumnQuery) => ({
  languages: toggled(query.languages, language.code),
});

export function LanguageMenu({ column }: { column: number }) {
  const { chooseQuery } = useColumnChoice(column);
  return (
    <SearchableMenu
      searchLabel="Find a language"
      emptyNote="No language has that name."
      items={useLanguages()}
      keyOf={(language) => language.code}
      onPick={(language) => chooseQuery(toggling(language)).onPress()}
      renderItem={(language) => <LanguageItem column={column} language={language} />}
    />
  );
}

function LanguageItem({ column, language }: { column: number; language: Language }) {
  const { chooseQuery } = useColumnChoice(column);
  return (
    <MenuItem
      role="checkbox"
      testID={`language-${language.code}`}
      label={language.name}
      detail={language.nativeName}
      checked={useColumn(column, ({ query }) => query.languages.includes(language.code))}
      {...chooseQuery(toggling(language))}
    />
  );
}
