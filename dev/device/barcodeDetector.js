import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** Gives expo-camera a decoder served with the app; its own comes from a CDN. */
export function installBarcodeDetector() {
  // Fetched at launch, so that scanning still works once the network is cut.
  const decoder = fetch(Asset.fromModule(decoderAsset).uri).then((reply) => reply.arrayBuffer());
  prepareZXingModule({
    overrides: {
      instantiateWasm(imports, onReady) {
        decoder
          .then((bytes) => WebAssembly.instantiate(bytes, imports))
          .then(({ instance }) => onReady(instance));
        return {};
      },
    },
  });
  globalThis.BarcodeDetector = BarcodeDetector;
}
