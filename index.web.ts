import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia's modules read the WebAssembly module as they load, so the app is imported after it.
void LoadSkiaWeb({ locateFile: (file) => `/${file}` })
  .then(() => import('./App'))
  .then(({ default: App }) => registerRootComponent(App));
