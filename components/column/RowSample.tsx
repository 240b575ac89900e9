import { memo } from 'react';
import { useStore } from 'zustand';
import { FontSample } from '@/components/sample/FontSample';
import type { Font } from '@/context/catalog/font';
import type { RowPlace } from '@/hooks/useFontActions';
import { useFace } from '@/hooks/useFontData';
import { useSettings, useStores } from '@/hooks/useStores';

/** Reads the size itself, so that dragging it redraws samples and nothing else. */
export const RowSample = memo(function RowSample({ font, column, width }: RowPlace & { font: Font }) {
  const face = useFace(font);
  const size = useSettings((settings) => settings.sizePt);
  const wrap = useSettings((settings) => settings.wrap);
  const heldSize = useStore(useStores().heldSizes, (sizes) => sizes.at(column));
  return <FontSample font={font} face={face} size={size} heldSize={heldSize} wrap={wrap} width={width} />;
});
