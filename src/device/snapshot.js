import { captureRef } from 'react-native-view-shot';

/** A view as a base64 PNG. On Android the view needs `collapsable={false}`. */
export const snapshot = (viewRef) => captureRef(viewRef, { format: 'png', result: 'base64' });
