import * as v from 'valibot';
import { COLUMN_COUNTS, SAMPLE_SIZE } from '@/constants/limits';
import { palettes } from '@/constants/theme';
import { limitSample } from '@/context/sample/limitSample';
import { flag, oneOf } from '@/context/storage/schemas';
import { createStoredStore, type StorageRecovery } from '@/context/storage/storedStore';

const color = (initial: string) => v.fallback(v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i)), initial);

const schema = v.object({
  sampleText: v.fallback(v.pipe(v.string(), v.transform(limitSample)), ''),
  sizePt: v.fallback(
    v.pipe(v.number(), v.integer(), v.minValue(SAMPLE_SIZE.min), v.maxValue(SAMPLE_SIZE.max)),
    SAMPLE_SIZE.initial,
  ),
  wrap: flag(false),
  groupByFamily: flag(true),
  columnCount: oneOf(COLUMN_COUNTS),
  appearance: oneOf(['system', 'light', 'dark']),
  colorMode: oneOf(['auto', 'custom']),
  textColor: color(palettes.light.ink),
  backgroundColor: color(palettes.light.surface),
});

export type Settings = v.InferOutput<typeof schema>;

export function createSettingsStore(recovery: StorageRecovery) {
  const store = createStoredStore({ key: 'sidebearing.settings.v1', schema }, recovery);
  return {
    ...store,
    set: (changes: Partial<Settings>) => store.update((settings) => ({ ...settings, ...changes })),
  };
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;

/** Copies are pasted into light documents, so automatic colours give black in dark mode too. */
export const copiedColor = ({ colorMode, textColor }: Settings) =>
  colorMode === 'custom' ? textColor : '#000000';
