import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { board } from '#theme/board.js';

/**
 * Lifts after a long press, so that a swipe still scrolls. `travel` is a shared value that follows the finger as `{ x, y }`.
 * `onLift` hears where within this view it was gripped, `onTravel` how far it has gone, and `onRelease` whether it was let go
 * rather than interrupted. The three must keep their identity.
 */
export function Draggable({ testID, travel, onLift, onTravel, onRelease, children }) {
  const start = useSharedValue({ x: 0, y: 0 });
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testID)
        .maxPointers(1)
        .activateAfterLongPress(board.holdMs)
        .onStart(({ x, y, absoluteX, absoluteY }) => {
          'worklet';
          start.set({ x: absoluteX, y: absoluteY });
          travel.set({ x: 0, y: 0 });
          scheduleOnRN(onLift, { x, y });
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
          'worklet';
          // Measured against the window, since the view itself moves when the board scrolls under the finger.
          const moved = { x: absoluteX - start.get().x, y: absoluteY - start.get().y };
          travel.set(moved);
          scheduleOnRN(onTravel, moved);
        })
        .onEnd((_event, isDropped) => {
          'worklet';
          scheduleOnRN(onRelease, isDropped);
        }),
    [onLift, onRelease, onTravel, start, testID, travel],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
