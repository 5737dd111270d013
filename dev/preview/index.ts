import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia must be loaded before any module that imports it.
void LoadSkiaWeb({ locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm') }).then(() =>
  require('./main'),
);
