import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;

interface ZoomableViewProps {
  /** The scale at rest. A pinch reports its result when it ends. */
  scale: number;
  onScaleChange: (scale: number) => void;
  onDoubleTap: () => void;
  children: ReactNode;
}

/** Fills its parent. It pans only while zoomed, so that a pager around it gets the swipes. */
export function ZoomableView({
  scale,
  onScaleChange,
  onDoubleTap,
  children,
}: ZoomableViewProps): ReactElement {
  const liveScale = useSharedValue(scale);
  const size = useSharedValue({ width: 0, height: 0 });
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    liveScale.set(withTiming(scale));
    if (scale === 1) offset.set(withTiming({ x: 0, y: 0 }));
  }, [scale, liveScale, offset]);

  /** Keeps the content's edges outside the frame. */
  function moveBy(changeX: number, changeY: number): void {
    'worklet';
    const maxX = (size.get().width * (liveScale.get() - 1)) / 2;
    const maxY = (size.get().height * (liveScale.get() - 1)) / 2;
    offset.set({
      x: clamp(offset.get().x + changeX, -maxX, maxX),
      y: clamp(offset.get().y + changeY, -maxY, maxY),
    });
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(liveScale.get() * scaleChange, 1, MAX_SCALE);
      const growth = nextScale / liveScale.get() - 1;
      liveScale.set(nextScale);
      // The point between the fingers stays where it is.
      moveBy(
        (offset.get().x - focalX + size.get().width / 2) * growth,
        (offset.get().y - focalY + size.get().height / 2) * growth,
      );
    })
    .onEnd(() => scheduleOnRN(onScaleChange, liveScale.get()));
  const pan = Gesture.Pan()
    .enabled(scale > 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => moveBy(changeX, changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onStart(() => scheduleOnRN(onDoubleTap));

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }, { scale: liveScale.get() }],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={scale > 1 ? 'none' : 'pan-x'}
    >
      <View
        collapsable={false}
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
      >
        <Animated.View style={[styles.fill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
