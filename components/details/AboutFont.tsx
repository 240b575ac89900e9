import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Label } from '@/components/ui/Label';
import { Section, SECTION_INSET, SectionBody, Sections, SECTIONS_MAX_WIDTH } from '@/components/ui/Section';
import { KIND_LABELS } from '@/constants/kinds';
import { space } from '@/constants/theme';
import type { Font } from '@/context/catalog/font';
import { stylesOf } from '@/context/catalog/library';
import { MEASUREMENT_ROWS } from '@/context/catalog/measurementRows';
import { featureName } from '@/context/details/featureName';
import { useCatalog } from '@/hooks/useStores';
import type { FontDetails } from '@/modules/font-catalog/types';
import { LanguageSections } from './LanguageSections';
import { LiveSample } from './LiveSample';
import { LongText } from './LongText';

export function AboutFont({ font, details, width }: { font: Font; details: FontDetails; width: number }) {
  const library = useCatalog((catalog) => catalog.library);
  const familyStyles = stylesOf(library, font);
  const { measurements, features, axes, copyright, license } = details;

  return (
    <Sections>
      <Section title="Sample">
        <LiveSample
          key={font.postScriptName}
          font={font}
          axes={axes}
          width={Math.min(width, SECTIONS_MAX_WIDTH) - SECTION_INSET}
        />
      </Section>
      <Section title="Names">
        <Facts
          facts={[
            ['Family', [font.family, ...font.localizedFamilies].join('\n')],
            ['Style', font.style],
            ['PostScript name', font.postScriptName],
            ['Kinds', font.kinds.map((kind) => KIND_LABELS[kind]).join(', ')],
            ['Version', details.version?.replace(/^version /i, '') ?? null],
            ['Designer', details.designer],
            ['Foundry', details.manufacturer],
          ]}
        />
      </Section>
      <Section title={`Styles (${familyStyles.length})`}>
        <View style={styles.chips}>
          {familyStyles.map(({ postScriptName, styleLabel }) => (
            <Chip
              key={postScriptName}
              label={styleLabel}
              look={postScriptName === font.postScriptName ? 'accent' : 'outline'}
              aria-pressed={postScriptName === font.postScriptName}
              onPress={() => router.setParams({ name: postScriptName })}
            />
          ))}
        </View>
      </Section>
      <Section title="Measurements">
        {measurements ? (
          <Facts facts={MEASUREMENT_ROWS.map(({ label, format }) => [label, format(measurements)])} />
        ) : (
          <LongText text="" absent="This font has no Latin letters to measure." />
        )}
      </Section>
      <LanguageSections font={font} />
      <Section title={`OpenType features (${features.length})`}>
        <LongText
          testID="features"
          text={features.map((feature) => `${featureName(feature)} (${feature.tag})`).join(', ')}
          absent="This font has none."
        />
      </Section>
      <Section title="License">
        <LongText
          text={[copyright, license].filter(Boolean).join('\n\n')}
          absent="This font does not state its license."
        />
      </Section>
    </Sections>
  );
}

function Facts({ facts }: { facts: readonly [label: string, value: string | null][] }) {
  return (
    <SectionBody>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} style={styles.fact}>
            <Label variant="note" tone="muted" style={styles.label}>
              {label}
            </Label>
            <Label selectable style={styles.value}>
              {value}
            </Label>
          </View>
        ))}
    </SectionBody>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  fact: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  label: { width: 108 },
  value: { flex: 1, minWidth: 0, textAlign: 'left' },
});
