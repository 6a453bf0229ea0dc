import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTranslation } from 'react-i18next';
import { IconButton, Row } from '../../components';
import { GUTTER } from '../../config/theme';

const MAX_SCALE = 8;
const ZOOM_STEP = 2;

function clampOffset(offset, frameLength, scale) {
  'worklet';
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** An expo-image that fills its parent, with pinch, pan and zoom buttons. */
export function ZoomableImage(imageProps) {
  const { t } = useTranslation();
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  );
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    offsetX.set(clampOffset(offsetX.get() + changeX, frame.get().width, scale.get()));
    offsetY.set(clampOffset(offsetY.get() + changeY, frame.get().height, scale.get()));
  });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), frame.get().width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), frame.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));
  const multiplyScale = (factor) => scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE)));

  function handleLayout({ nativeEvent: { layout } }) {
    frame.set({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.frame} onLayout={handleLayout}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, zoomStyle]}>
            <Image {...imageProps} contentFit="contain" allowDownscaling={false} style={styles.fill} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row style={styles.controls}>
        <IconButton icon="remove" label={t('thread.zoomOut')} onPress={() => multiplyScale(1 / ZOOM_STEP)} />
        <IconButton icon="add" label={t('thread.zoomIn')} onPress={() => multiplyScale(ZOOM_STEP)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden' },
  controls: { position: 'absolute', right: GUTTER, bottom: GUTTER },
});
