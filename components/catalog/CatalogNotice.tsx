import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Hammer from 'lucide-react-native/icons/hammer';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useCatalog, useStores } from '@/hooks/useStores';
import { ScanProgress } from './ScanStatus';

export function CatalogNotice() {
  const { catalog } = useStores();
  const failure = useCatalog((state) => state.failure);
  const isScanning = useCatalog((state) => state.phase === 'scanning');

  switch (failure) {
    case null:
      return isScanning ? (
        <Notice
          icon={CaseSensitive}
          title="Reading your fonts"
          message="Sidebearing is learning which characters each one can draw. It only does this once."
        >
          <ScanProgress />
        </Notice>
      ) : (
        <Notice
          icon={SearchX}
          title="No fonts found"
          message="This device lists no fonts that Sidebearing can read. Install one, then look again."
        >
          <Button primary label="Look again" testID="retry" onPress={() => catalog.load({ rescan: true })} />
        </Notice>
      );
    case 'access-needed':
      return (
        <Notice
          icon={CaseSensitive}
          title="See your words in every font you have"
          message="Your browser will ask once to let Sidebearing read the installed fonts. They never leave this device, and nor does anything you type."
        >
          <Button primary label="Show my fonts" testID="grant-access" onPress={catalog.requestAccess} />
        </Notice>
      );
    case 'access-refused':
      return (
        <Notice
          icon={LockKeyhole}
          title="Access to fonts is blocked"
          message="Open the site settings from the icon at the start of the address bar, allow Fonts, then try again."
        >
          <Button primary label="Try again" testID="retry" onPress={catalog.requestAccess} />
        </Notice>
      );
    case 'unsupported-browser':
      return (
        <Notice
          icon={MonitorX}
          title="This browser can't list your fonts"
          message="Open Sidebearing in Chrome, Edge or Chromium on a computer. On a phone or tablet, use the Sidebearing app."
        />
      );
    case 'development-build-needed':
      return (
        <Notice
          icon={Hammer}
          title="Sidebearing needs a development build"
          message="Expo Go can't read installed fonts. Build the app with “npx expo run:ios” or “npx expo run:android”."
        />
      );
    default:
      return (
        <Notice
          icon={TriangleAlert}
          title="Couldn't read your fonts"
          message="Something went wrong while listing them. Your stars and settings are safe."
        >
          <Button primary label="Retry" testID="retry" onPress={() => catalog.load()} />
        </Notice>
      );
  }
}
