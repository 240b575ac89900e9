import { useMemo } from 'react';
import { SearchableMenu } from '@/components/sheets/SearchableMenu';
import { Button } from '@/components/ui/Button';
import { MenuItem } from '@/components/ui/MenuItem';
import type { Font } from '@/context/catalog/font';
import type { Sheet } from '@/context/sheets/sheetStore';
import { useSheet } from '@/hooks/useSheet';
import { useStars } from '@/hooks/useStars';
import { useCatalog, useFavorites, useStores } from '@/hooks/useStores';

export const ADD_FONT_SHEET: Sheet = { title: 'Add a font', content: <AddFontMenu />, width: 340 };

export function AddFontButton() {
  const [anchorRef, openSheet] = useSheet();
  return (
    <Button
      ref={anchorRef}
      primary
      label="Add a font by name"
      aria-haspopup="dialog"
      onPress={() => openSheet(ADD_FONT_SHEET)}
    />
  );
}

function AddFontMenu() {
  const { sheets } = useStores();
  const { toggleStar } = useStars();
  const families = useCatalog(({ library }) => library.families);
  const starred = useFavorites((favorites) => favorites.starred);
  const unstarred = useMemo(
    () =>
      families
        .flatMap(({ regular, otherStyles }) => [regular, ...otherStyles])
        .filter((font) => !starred.has(font.postScriptName)),
    [families, starred],
  );

  function add(font: Font) {
    sheets.close();
    toggleStar(font.postScriptName);
  }

  return (
    <SearchableMenu
      searchLabel="Find a font"
      emptyNote="No other font has that name."
      items={unstarred}
      keyOf={(font) => font.postScriptName}
      onPick={add}
      renderItem={(font) => (
        <MenuItem
          testID={`add-${font.postScriptName}`}
          label={font.family}
          detail={font.style}
          onPress={() => add(font)}
        />
      )}
    />
  );
}
