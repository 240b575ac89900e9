import type { ComponentType } from 'react';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Notice } from '@/components/ui/Notice';
import { Subscreen } from '@/components/ui/Subscreen';
import { useLoaded } from '@/hooks/useLoaded';

/**
 * A route whose code stays out of the first screen's bundle. React's own `lazy` would hold the screen
 * back for 300 ms after its fallback had shown.
 */
export function lazyScreen(load: () => Promise<{ default: ComponentType }>) {
  return function LazyScreen() {
    const screen = useLoaded(load);
    if (screen === 'loading') return null;
    if (screen !== 'failed') return <screen.default />;
    return (
      <Subscreen title="Not loaded">
        <Notice
          icon={TriangleAlert}
          title="Couldn't open this screen"
          message="Reload Sidebearing, then try again."
        />
      </Subscreen>
    );
  };
}
