import { parseInitialURLAsync } from 'expo-linking';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Root } from '@/components/Root';
import { createFontServices } from '@/modules/font-catalog';
import { FontError } from '@/modules/font-catalog/src/interfaces/errors';
import type { FontServices } from '@/modules/font-catalog/types';
import { createSampleServices, SAMPLE_MODES } from '../sample/sampleServices';
import { canListFonts } from './canListFonts';
import { SampleStrip } from './SampleStrip';

const installed = createFontServices();

async function chooseServices(): Promise<FontServices> {
  const { queryParams } = await parseInitialURLAsync();
  const forcedMode = SAMPLE_MODES.find((mode) => mode === queryParams?.catalog);
  if (forcedMode) return createSampleServices(forcedMode);
  return (await canListFonts()) ? installed : createSampleServices('sample');
}

/** The app on the installed fonts where they can be listed without asking, and else on the stand-in. */
export function DevRoot() {
  const [services, setServices] = useState<FontServices | null>(null);

  useEffect(() => {
    // Fast Refresh runs effects again, and should leave the choice alone.
    void chooseServices().then((chosen) => setServices((current) => current ?? chosen));
  }, []);

  async function switchToInstalled() {
    await installed.platform.requestAccess();
    if (!(await canListFonts())) throw new FontError('development-build-needed');
    setServices(installed);
  }

  if (!services) return null;
  if (services === installed) return <Root services={installed} />;
  return (
    <SafeAreaProvider>
      <SampleStrip onUseInstalled={switchToInstalled} />
      <Root services={services} />
    </SafeAreaProvider>
  );
}
