import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SheetScroll } from '@/components/sheets/SheetScroll';
import { Chip } from '@/components/ui/Chip';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { MenuItem, MenuNote } from '@/components/ui/MenuItem';
import { space } from '@/constants/theme';
import type { Candidate, Match, OverlayPair } from '@/context/compare/comparison';
import { useOverlayLayer } from '@/hooks/useOverlayLayer';
import { useSheet } from '@/hooks/useSheet';
import { useStores } from '@/hooks/useStores';
import { UNMATCHED_NOTE } from './CandidateBlock';
import { OverlayStage } from './OverlayStage';
import { OverlayTable } from './OverlayTable';

interface Props {
  pair: OverlayPair;
  candidates: readonly Candidate[];
  match: Match;
  onChoose: (postScriptNames: string[]) => void;
}

export function OverlayView({ pair: [upper, lower], candidates, match, onChoose }: Props) {
  const loaded = [useOverlayLayer(upper, match, 'accent'), useOverlayLayer(lower, match, 'second')];
  const layers = loaded.filter((layer) => typeof layer !== 'string');

  // Choosing the other layer's font swaps the two.
  const choose = (...next: OverlayPair) =>
    onChoose((next[0] === next[1] ? [lower, upper] : next).map(({ font }) => font.postScriptName));

  return (
    <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
      <View style={[layout.row, styles.pickers]}>
        <Picker
          title="Upper font"
          look="accent"
          chosen={upper}
          candidates={candidates}
          onPick={(picked) => choose(picked, lower)}
        />
        <Label variant="label" tone="muted">
          over
        </Label>
        <Picker
          title="Lower font"
          look="second"
          chosen={lower}
          candidates={candidates}
          onPick={(picked) => choose(upper, picked)}
        />
      </View>
      {loaded.includes('failed') && <MenuNote>{"One of these fonts can't be drawn here."}</MenuNote>}
      {layers.length === loaded.length && (
        <>
          <OverlayStage layers={layers} />
          {layers
            .filter(({ measurements }) => match !== 'size' && !measurements)
            .map(({ name }) => (
              <MenuNote key={name}>{`${name} · ${UNMATCHED_NOTE}`}</MenuNote>
            ))}
          <OverlayTable layers={layers} />
        </>
      )}
    </ScrollView>
  );
}

interface PickerProps {
  title: string;
  look: 'accent' | 'second';
  chosen: Candidate;
  candidates: readonly Candidate[];
  onPick: (candidate: Candidate) => void;
}

function Picker({ title, look, chosen, candidates, onPick }: PickerProps) {
  const { sheets } = useStores();
  const [anchorRef, openSheet] = useSheet();

  const menu = () => (
    <SheetScroll role="radiogroup" aria-label={title}>
      {candidates.map((candidate) => (
        <MenuItem
          key={candidate.font.postScriptName}
          role="radio"
          label={candidate.name}
          checked={candidate === chosen}
          onPress={() => {
            sheets.close();
            onPick(candidate);
          }}
        />
      ))}
    </SheetScroll>
  );

  return (
    <Chip
      ref={anchorRef}
      look={look}
      label={chosen.name}
      icon={ChevronDown}
      aria-label={`${title}: ${chosen.name}`}
      aria-haspopup="dialog"
      onPress={() => openSheet({ title, content: menu() })}
      style={layout.shrink}
    />
  );
}

const styles = StyleSheet.create({
  page: { paddingVertical: space.md },
  pickers: { gap: space.sm, paddingHorizontal: space.lg },
});
