import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/components/Root';
import { createFontServices } from '@/modules/font-catalog';

const services = createFontServices();

registerRootComponent(function App() {
  return <Root services={services} />;
});
