import { MenuItem } from '@/components/ui/MenuItem';
import { toggled } from '@/context/columns/columnsStore';
import type { Language } from '@/context/languages/languageStore';
import { useLanguages } from '@/hooks/useLanguages';
import { useColumn, useStores } from '@/hooks/useStores';
import { SearchableMenu } from './SearchableMenu';

export function LanguageMenu({ column }: { column: number }) {
  const { columns } = useStores();
  const chosen = useColumn(column, ({ query }) => query.languages);
  const toggle = ({ code }: Language) => columns.setQuery(column, { languages: toggled(chosen, code) });

  return (
    <SearchableMenu
      searchLabel="Find a language"
      emptyNote="No language has that name."
      items={useLanguages()}
      keyOf={(language) => language.code}
      onPick={toggle}
      renderItem={(language) => (
        <MenuItem
          role="checkbox"
          testID={`language-${language.code}`}
          label={language.name}
          detail={language.nativeName}
          checked={chosen.includes(language.code)}
          onPress={() => toggle(language)}
        />
      )}
    />
  );
}
