import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { SAMPLE_GUTTER } from '@/context/sample/sampleLayout';

interface Props extends PropsWithChildren {
  foldedHeight: number;
  /** How much taller the content may measure with nothing of it hidden. */
  tolerance: number;
  isOpen: boolean;
  onToggle: () => void;
}

/** Cuts its content off at a height, and offers the rest if there is any. */
export function Fold({ foldedHeight, tolerance, isOpen, onToggle, children }: Props) {
  const [height, setHeight] = useState(0);
  return (
    <>
      <View style={!isOpen && [styles.folded, { maxHeight: foldedHeight }]}>
        <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>
      </View>
      {height > foldedHeight + tolerance && (
        <Chip
          small
          look="accent"
          label={isOpen ? 'Show less' : 'Show all'}
          onPress={onToggle}
          style={styles.toggle}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  folded: { overflow: 'hidden' },
  toggle: { alignSelf: 'flex-start', marginLeft: SAMPLE_GUTTER },
});
