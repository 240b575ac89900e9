import { StyleSheet, View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { radius } from '@/constants/theme';
import { useSampleTheme } from '@/hooks/useTheme';

/** A picture of the two colours, which may be as faint as the user likes. */
export function ColorPreview() {
  const { sampleInk, surface, line } = useSampleTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview: ${sampleInk} text on ${surface}`}
      testID="color-preview"
      style={[styles.preview, { backgroundColor: surface, borderColor: line }]}
    >
      <Svg width="100%" height={72} aria-hidden>
        <Text x="50%" y={46} textAnchor="middle" fontFamily="serif" fontSize={26} fill={sampleInk}>
          Hamburgefonstiv
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ preview: { borderRadius: radius.md, borderWidth: 1 } });
