import { Platform } from 'react-native';
import { counted } from '@/context/wording';
import type { CatalogChanges } from '@/modules/font-catalog/types';
import { useStores } from './useStores';

function describeChanges(changes: CatalogChanges): string {
  const parts = (['added', 'removed', 'updated'] as const)
    .filter((change) => changes[change] > 0)
    .map((change) => `${counted(changes[change], 'font')} ${change}`);
  const restartNote =
    Platform.OS === 'web' ? ' Newly installed fonts appear after the browser restarts.' : '';
  return `Rescanned: ${parts.join(', ') || 'no changes'}.${restartNote}`;
}

export function useLibraryActions() {
  const { catalog, platform, toasts } = useStores();
  const { pickHiddenFont } = platform;

  async function rescan() {
    const changes = await catalog.load({ rescan: true });
    toasts.show(changes ? describeChanges(changes) : "Couldn't rescan");
  }

  async function addHiddenFont() {
    try {
      const family = await pickHiddenFont?.();
      if (!family) return;
      const changes = await catalog.load();
      toasts.show(changes?.added === 0 ? `${family} is already listed` : `Added ${family}`);
    } catch {
      toasts.show("Couldn't add that font");
    }
  }

  return { rescan, addHiddenFont: pickHiddenFont && addHiddenFont };
}
