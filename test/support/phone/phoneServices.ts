import './hermes';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createNativeServices } from '@/modules/font-catalog/src/native/services';
import { androidDouble, iosDouble } from './nativeDoubles';

// Expo's own mock gives every text the same digest.
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

beforeEach(() => AsyncStorage.clear());

/** The double for the platform of the running preset. */
export const phoneDouble = Platform.select({ ios: iosDouble, android: androidDouble });

/** Resolves to the catalog's report once its fonts are measured too, and its snapshot is saved. */
export async function listCompletely(catalog) {
  const report = await new Promise((resolve, reject) =>
    catalog.list({ onReport: (report) => report.phase === 'complete' && resolve(report) }).catch(reject),
  );
  // A listing waits its turn behind the save.
  await catalog.list();
  return report;
}

export async function launch(native) {
  const services = createNativeServices(native);
  return { ...services, native, report: await listCompletely(services.catalog) };
}
