import { useRef } from 'react';
import { Keyboard, type View } from 'react-native';
import type { Sheet } from '@/context/sheets/sheetStore';
import { useStores } from './useStores';

/** Gives a ref for a control, and a function that opens a sheet from that control. */
export function useSheet() {
  const { sheets } = useStores();
  const anchorRef = useRef<View>(null);

  function openSheet(sheet: Sheet) {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    anchorRef.current?.measureInWindow((x, y, width, height) => sheets.open(sheet, { x, y, width, height }));
  }

  return [anchorRef, openSheet] as const;
}
