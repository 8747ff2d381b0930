import type { Attachment } from '@paraph/api-schema';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { canDecodeAtFullSize, constrainZoom, INITIAL_ZOOM, scaleZoom } from '@/lib/attachments/image-zoom';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  attachment: Attachment;
  uri: string;
  onError: () => void;
}

/** Pinch or double-tap to zoom, and drag to move. */
export function ZoomableImage({ attachment, uri, onError }: ZoomableImageProps): ReactNode {
  const zoom = useSharedValue(INITIAL_ZOOM);
  const viewport = useSharedValue({ width: 1, height: 1 });
  const aspectRatio = useSharedValue(1);

  const toggleZoom = (x: number, y: number): void => {
    'worklet';
    const target =
      zoom.get().scale > 1 ? INITIAL_ZOOM : scaleZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport.get());
    zoom.set(withTiming(constrainZoom(target, viewport.get(), aspectRatio.get()), { duration: ANIMATION_DURATION_MS }));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const target = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport.get());
    zoom.set(constrainZoom(target, viewport.get(), aspectRatio.get()));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(constrainZoom({ scale, x: x + changeX, y: y + changeY }, viewport.get(), aspectRatio.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => toggleZoom(x, y));

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        accessible
        role="img"
        aria-label={attachment.fileName}
        accessibilityActions={[{ name: 'activate', label: 'Zoom' }]}
        onAccessibilityAction={() => toggleZoom(viewport.get().width / 2, viewport.get().height / 2)}
        onLayout={({ nativeEvent: { layout } }) => viewport.set({ width: layout.width, height: layout.height })}
        collapsable={false}
        className="flex-1 overflow-hidden"
      >
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <Image
            source={{ uri }}
            // The view around it carries the name.
            accessibilityLabel=""
            cachePolicy="none"
            // A downscaled image is decoded at the size of the view, and blurs when zoomed.
            allowDownscaling={!canDecodeAtFullSize(attachment)}
            contentFit="contain"
            onLoad={({ source }) => aspectRatio.set(source.width / source.height)}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
