import { useMemo } from 'react';
import { Section } from '@/components/ui/Section';
import type { Font } from '@/context/catalog/font';
import { languageSupport } from '@/context/details/languageSupport';
import { useLanguages } from '@/hooks/useLanguages';
import { useStores } from '@/hooks/useStores';
import { LongText } from './LongText';

/** A combining mark needs something to stand on. */
const onDottedCircle = (letter: string) => letter.replace(/^\p{M}/u, '◌$&');

export function LanguageSections({ font }: { font: Font }) {
  const { catalog } = useStores();
  const languages = useLanguages();
  const { supported, nearMisses } = useMemo(
    () => languageSupport(font, languages, catalog.coverage),
    [languages, catalog, font],
  );
  if (languages.length === 0) return null;

  return (
    <>
      <Section title={`Languages (${supported.length})`}>
        <LongText
          testID="languages"
          text={supported.join(', ')}
          absent="This font has all the letters of no listed language."
        />
      </Section>
      <Section title={`Near misses (${nearMisses.length})`}>
        <LongText
          testID="near-misses"
          text={nearMisses
            .map(({ name, letters }) => `${name}: lacks ${letters.map(onDottedCircle).join(' ')}`)
            .join('\n')}
          absent="No other language is within a few letters."
        />
      </Section>
    </>
  );
}
