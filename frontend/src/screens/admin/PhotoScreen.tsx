import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { StoredPhoto } from '../../components/StoredPhoto';
import { FixedScreen, Header, Text } from '../../components/ui';
import { colors, durations } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;

/** Limits `offset` to the part of the scaled photo that overflows a viewport of `size`. */
function clampOffset(offset: number, size: number, scale: number): number {
  'worklet';
  const maxOffset = (size * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function PhotoScreen({ route }: ScreenProps<'AdminPhoto'>): ReactElement {
  const { t } = useTranslation('admin');
  const { mediaKey, title } = route.params;
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => {
        const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
        scale.set(withTiming(nextScale, { duration: durations.short }));
      }),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <FixedScreen
      header={<Header title={title} backAction="close" />}
      footer={
        <Text variant="caption" align="center">
          {t('photo.zoomHint')}
        </Text>
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <StoredPhoto
              mediaKey={mediaKey}
              label={title}
              contentFit="contain"
              style={styles.photo}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  photo: { flex: 1, backgroundColor: colors.black },
});
