import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { StyleSheet, View } from 'react-native';
import { space, themedStyles } from '../../theme';
import KeepAwake from '../KeepAwake';
import CameraExplanation from './CameraExplanation';
import { useCameraAccess } from './useCameraAccess';
import { useCodeReader } from './useCodeReader';
import Viewfinder from './Viewfinder';

const QR_ONLY = { barcodeTypes: ['qr'] };

/**
 * Fills its parent. `children` are controls drawn over the bottom of the camera view, and `denied`
 * holds the alternatives shown when the camera can't be used.
 */
export default function CodeScanner({
  onCode,
  paused = false,
  torch = false,
  hint,
  reason = 'Lapel uses the camera to read QR codes.',
  denied,
  children,
}) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { status, markMissing } = useCameraAccess();
  const read = useCodeReader({ onCode, paused });

  if (status === 'checking') return <View style={styles.scanner} />;
  if (status !== 'granted') {
    return (
      <CameraExplanation status={status} reason={reason}>
        {denied}
      </CameraExplanation>
    );
  }
  return (
    <View style={styles.scanner}>
      <KeepAwake />
      {isFocused && (
        <CameraView
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={read}
          onMountError={markMissing}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Viewfinder hint={hint} isSweeping={isFocused && !paused} />
      {children ? <View style={styles.controls}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scanner: { flex: 1, overflow: 'hidden', backgroundColor: colors.ink },
  controls: { position: 'absolute', left: space.gutter, right: space.gutter, bottom: space.gutter },
}));
