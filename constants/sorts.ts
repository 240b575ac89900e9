export const SORTS = ['name', 'weight', 'width', 'xHeight'] as const;

export const SORT_LABELS: Record<(typeof SORTS)[number], { name: string; order: string; reversed: string }> =
  {
    name: { name: 'Name', order: 'A to Z', reversed: 'Z to A' },
    weight: { name: 'Weight', order: 'lightest first', reversed: 'heaviest first' },
    width: { name: 'Width', order: 'narrowest first', reversed: 'widest first' },
    xHeight: { name: 'x-height', order: 'smallest first', reversed: 'largest first' },
  };
