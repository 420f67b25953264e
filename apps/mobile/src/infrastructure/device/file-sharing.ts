import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { FileSharing } from '../services';

export const deviceFileSharing: FileSharing = {
  async captureView(view) {
    const location = await captureRef(view, { format: 'png' });
    // iOS returns a path and Android a URI.
    return location.startsWith('/') ? `file://${location}` : location;
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  requestSavePermission: () => requestPermissionsAsync(/* writeOnly */ true, []),
  async saveImage(uri) {
    await Asset.create(uri);
  },
};
