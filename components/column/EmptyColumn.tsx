import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Star from 'lucide-react-native/icons/star';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { TabCounts } from '@/context/columns/buildRows';
import { useStarredFonts } from '@/hooks/useStars';
import { useCatalog, useColumn, useStores } from '@/hooks/useStores';

export function EmptyColumn({ column, counts }: { column: number; counts: TabCounts }) {
  const { columns } = useStores();
  const favoritesOnly = useColumn(column, ({ query }) => query.favoritesOnly);
  const hasStars = useStarredFonts().length > 0;
  const isScanning = useCatalog((catalog) => catalog.phase === 'scanning');

  if (isScanning) return null;
  if (favoritesOnly && !hasStars) {
    return (
      <Notice
        icon={Star}
        title="Star a row to build a shortlist"
        message="Your starred fonts gather here, ready to compare."
      >
        <Button label="Show all fonts" onPress={() => columns.setQuery(column, { favoritesOnly: false })} />
      </Notice>
    );
  }
  if (counts.rendered > 0) {
    return (
      <Notice
        icon={CircleCheck}
        title="Nothing is missing"
        message="Every font here can draw all of your text."
      />
    );
  }
  if (counts.missing > 0) {
    return (
      <Notice
        icon={SquareDashed}
        title="No font draws all of this"
        message="Each font here lacks at least one of these characters."
      >
        <Button label="See what they lack" onPress={() => columns.setTab(column, 'missing')} />
      </Notice>
    );
  }
  return (
    <Notice icon={SearchX} title="No fonts match" message="Try a shorter name, or fewer filters.">
      <Button label="Clear filters" onPress={() => columns.clearQuery(column)} />
    </Notice>
  );
}
