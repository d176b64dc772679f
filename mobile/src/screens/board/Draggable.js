import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { board } from '#theme/board.js';

/**
 * Lifts after a long press, so that a swipe still scrolls. In `grip`, `travel` follows the finger as `{ x, y }`,
 * `lift` hears the `id` and where within this view it was gripped, `follow` how far it has gone, and `release` whether it was
 * let go rather than interrupted.
 */
export function Draggable({ id, testID, grip: { travel, lift, follow, release }, children }) {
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
          scheduleOnRN(lift, id, { x, y });
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
          'worklet';
          // Measured against the window, since the view itself moves when the board scrolls under the finger.
          const moved = { x: absoluteX - start.get().x, y: absoluteY - start.get().y };
          travel.set(moved);
          scheduleOnRN(follow, moved);
        })
        .onEnd((_event, isDropped) => {
          'worklet';
          scheduleOnRN(release, isDropped);
        }),
    [follow, id, lift, release, start, testID, travel],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
