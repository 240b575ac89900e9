export const KINDS = ['serif', 'sansSerif', 'monospaced', 'script', 'display', 'nonLatin', 'symbol'] as const;

export type Kind = (typeof KINDS)[number];

export const KIND_LABELS: Record<Kind, string> = {
  serif: 'Serif',
  sansSerif: 'Sans serif',
  monospaced: 'Monospaced',
  script: 'Script',
  display: 'Display',
  nonLatin: 'Non-Latin',
  symbol: 'Symbol',
};

export const SHORT_KIND_LABELS: Record<Kind, string> = {
  ...KIND_LABELS,
  sansSerif: 'Sans',
  monospaced: 'Mono',
};
