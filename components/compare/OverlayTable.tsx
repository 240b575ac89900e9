import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { space } from '@/constants/theme';
import { stylesOf } from '@/context/catalog/library';
import { MEASUREMENT_ROWS } from '@/context/catalog/measurementRows';
import type { OverlayLayer } from '@/hooks/useOverlayLayer';
import { useCatalog, useCoverage, useSettings } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

const NOT_MEASURED = '–';

type TableRow = [label: string, cell: (layer: OverlayLayer) => string];

export function OverlayTable({ layers }: { layers: readonly OverlayLayer[] }) {
  const { line } = useTheme();
  const text = useCoverage((coverage) => coverage.text);
  const sizePt = useSettings((settings) => settings.sizePt);
  const library = useCatalog((catalog) => catalog.library);

  const rows: TableRow[] = [
    ...MEASUREMENT_ROWS.map(({ label, format }): TableRow => [
      label,
      ({ measurements }) => (measurements ? format(measurements) : NOT_MEASURED),
    ]),
    [
      `Width at ${sizePt} pt`,
      ({ font, advance, scale }) =>
        text.shortfallOf(font).clusters.length > 0
          ? NOT_MEASURED
          : `${Math.round(advance * scale * sizePt)} pt`,
    ],
    ['Styles', ({ font }) => String(stylesOf(library, font).length)],
    [
      'Your text',
      ({ font }) => {
        const { clusters, drawsNothing } = text.shortfallOf(font);
        if (drawsNothing) return 'None drawn; own sample shown';
        return clusters.length > 0 ? `${clusters.length} missing` : 'All drawn';
      },
    ],
  ];
  const rowStyle = [layout.row, styles.row, { borderColor: line }];

  return (
    <View role="table" aria-label="Measurements" style={styles.table}>
      <View role="row" style={rowStyle}>
        <View role="cell" style={layout.fill} />
        {layers.map(({ name, tone }) => (
          <Label key={tone} role="columnheader" variant="heading" tone={tone} style={layout.fill}>
            {name}
          </Label>
        ))}
      </View>
      {rows.map(([label, cell]) => (
        <View key={label} role="row" style={rowStyle}>
          <Label role="rowheader" variant="note" tone="muted" style={layout.fill}>
            {label}
          </Label>
          {layers.map((layer) => (
            <Label key={layer.tone} role="cell" style={[layout.fill, layout.figures]}>
              {cell(layer)}
            </Label>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { maxWidth: 760, paddingHorizontal: space.lg },
  row: { gap: space.sm, paddingVertical: 10, borderBottomWidth: 1 },
});
