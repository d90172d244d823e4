import { requireOptionalNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';

import type { Wearable } from '../services/wearable';

/** The functions of modules/wear-bridge. Its `putFile` takes a file URI. */
type WearBridgeModule = Wearable;

/** Returns null on iOS, where the module is not built: the Data Layer needs an Android phone. */
export function createDeviceWearable(): Wearable | null {
  const bridge = requireOptionalNativeModule<WearBridgeModule>('WearBridge');
  if (!bridge) return null;
  return {
    getConnection: () => bridge.getConnection(),
    sendMessage: (path, json) => bridge.sendMessage(path, json),
    putData: (path, json) => bridge.putData(path, json),
    putFile: (path, filePath) => bridge.putFile(path, new File(Paths.document, filePath).uri),
    deleteData: (pathPrefix) => bridge.deleteData(pathPrefix),
  };
}
