import { useRef } from 'react';
import { Platform, type GestureResponderEvent, type ViewProps, type ViewStyle } from 'react-native';

import type { GridPoint } from '@/engine/calculator/rangeStroke';

export type DragPhase = 'start' | 'move' | 'end';

/**
 * On a phone, `locationX` is relative to the touched view, so children must not take touches.
 * A browser must neither scroll nor select text during the drag.
 */
export const DRAG_SURFACE_STYLE = (
  Platform.OS === 'web'
    ? { touchAction: 'none', userSelect: 'none', cursor: 'pointer' }
    : { pointerEvents: 'box-only' }
) as ViewStyle;

/**
 * Returns the props that report a touch or mouse drag in fractions of the view's size. The view
 * needs `DRAG_SURFACE_STYLE`, and no ScrollView around it: on iOS a responder cannot stop one.
 */
export function useDragResponder(onDrag: (point: GridPoint, phase: DragPhase) => void): ViewProps {
  const size = useRef({ width: 1, height: 1 });
  // Fixed at the start, so that a layout change during a tap is not read as movement.
  const frame = useRef({ left: 0, top: 0, width: 1, height: 1, identifier: '' });

  function reportDrag({ nativeEvent }: GestureResponderEvent, phase: DragPhase): void {
    const { left, top, width, height, identifier } = frame.current;
    if (nativeEvent.identifier !== identifier) return;
    onDrag({ x: (nativeEvent.pageX - left) / width, y: (nativeEvent.pageY - top) / height }, phase);
  }

  return {
    onLayout: (event) => {
      size.current = event.nativeEvent.layout;
    },
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: (event) => {
      const { pageX, pageY, locationX, locationY, identifier } = event.nativeEvent;
      frame.current = {
        ...size.current,
        left: pageX - locationX,
        top: pageY - locationY,
        identifier,
      };
      reportDrag(event, 'start');
    },
    onResponderMove: (event) => reportDrag(event, 'move'),
    onResponderRelease: (event) => reportDrag(event, 'end'),
  };
}
