import { FEATURE_NAMES } from '@/constants/openTypeFeatures';
import type { FontDetails } from '@/modules/font-catalog/types';

export function featureName({ tag, name }: FontDetails['features'][number]): string {
  const [, series, number] = /^(ss|cv)(\d\d)$/.exec(tag) ?? [];
  if (series) return name ?? `${series === 'ss' ? 'Stylistic set' : 'Character variant'} ${Number(number)}`;
  return FEATURE_NAMES[tag] ?? name ?? 'Other feature';
}
