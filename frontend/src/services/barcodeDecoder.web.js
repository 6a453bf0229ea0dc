import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

const OVERRIDES = { locateFile: () => Asset.fromModule(decoderAsset).uri };

/** Points expo-camera's decoder at the bundled WebAssembly file, which it would otherwise fetch from a CDN. */
export function prepareBarcodeDecoder() {
  prepareZXingModule({ overrides: OVERRIDES });
}
