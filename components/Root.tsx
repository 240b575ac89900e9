import { ExpoRoot } from 'expo-router';
import { StoresProvider } from '@/context/StoresProvider';
import type { FontServices } from '@/modules/font-catalog/types';

// Named here, since the router's own look-up cannot reach this folder from the dev entry.
const routes = require.context('../app', true, /\.tsx$/);

export function Root({ services }: { services: FontServices }) {
  return (
    <StoresProvider services={services}>
      <ExpoRoot context={routes} />
    </StoresProvider>
  );
}
