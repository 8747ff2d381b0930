import {
  buildSignaturePath,
  SIGNATURE_PAD_HEIGHT,
  SIGNATURE_PAD_WIDTH,
  type SignatureStroke,
} from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { createStore, useStore } from 'zustand';

import { useColors } from '@/hooks/use-colors';
import { extendStroke } from '@/lib/signing/signature-stroke';

const STROKE_WIDTH = 7;

interface SignaturePadProps {
  strokes: SignatureStroke[];
  onStrokeEnd: (stroke: SignatureStroke) => void;
}

/** Fills its parent, which must have the aspect ratio of the pad. */
export function SignaturePad({ strokes, onStrokeEnd }: SignaturePadProps): ReactNode {
  const colors = useColors();
  const [padWidth, setPadWidth] = useState(SIGNATURE_PAD_WIDTH);
  // Several touch events can arrive between two renders, and a store gives each of them the latest stroke.
  const [activeStrokeStore] = useState(() => createStore<SignatureStroke>(() => []));
  const activeStroke = useStore(activeStrokeStore);

  function addPoint(touch: { x: number; y: number }): void {
    activeStrokeStore.setState((stroke) => extendStroke(stroke, touch, padWidth), true);
  }

  function endStroke(): void {
    const stroke = activeStrokeStore.getState();
    if (stroke.length > 0) onStrokeEnd(stroke);
    activeStrokeStore.setState([], true);
  }

  // With minDistance 0 this gesture activates first, which cancels the drag and the scroll of the sheet around it.
  const drawGesture = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .withTestId('signature-pad')
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(endStroke);

  return (
    <GestureDetector gesture={drawGesture}>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        accessibilityHint="To sign without drawing, choose Type."
        collapsable={false}
        onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
        className="absolute inset-0"
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_PAD_WIDTH} ${SIGNATURE_PAD_HEIGHT}`}>
          <Path
            d={buildSignaturePath([...strokes, activeStroke])}
            fill="none"
            stroke={colors.ink}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
