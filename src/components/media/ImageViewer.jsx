import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../theme';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Overlay from '../Overlay';
import Picture from '../Picture';
import { useZoom } from './useZoom';

export default function ImageViewer({ path, visible = Boolean(path), label = 'Photo', onClose }) {
  return (
    <Overlay visible={visible} label={label} onClose={onClose}>
      <Stage path={path} label={label} onClose={onClose} />
    </Overlay>
  );
}

/** The thumbnail is usually on the phone already, so it stands in until the full picture loads. */
function Stage({ path, label, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const zoom = useZoom(useWindowDimensions());
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View style={styles.stage}>
      <StatusBar style="light" />
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.picture, zoom.style]}>
            <Picture path={path} thumbnail fit="contain" style={StyleSheet.absoluteFill} />
            {!hasFailed && (
              <Picture
                path={path}
                label={label}
                fit="contain"
                draggable={false}
                onError={() => setHasFailed(true)}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon="close"
        label="Close"
        tone="onDark"
        onPress={() => onClose()}
        style={[styles.close, { top: insets.top, left: insets.left }]}
      />
      {hasFailed && (
        <Notice
          tone="neutral"
          action={{ title: 'Try again', onPress: () => setHasFailed(false) }}
          style={[styles.failure, { bottom: insets.bottom }]}
        >
          {"The full picture didn't load."}
        </Notice>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  picture: { flex: 1 },
  close: { position: 'absolute', margin: space.md, backgroundColor: colors.scrim },
  failure: { position: 'absolute', left: 0, right: 0, margin: space.gutter },
}));
