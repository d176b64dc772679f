import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { launchSignedIn, user } from './app.js';

/** Starts the app on the board of a 360 by 740 phone. */
export async function launchBoard(records) {
  Dimensions.set({ window: { width: 360, height: 740, scale: 2, fontScale: 1 } });
  const app = await launchSignedIn({ records });
  await user.openTab('Follow-ups');
  return app;
}

export const card = (name) => screen.findByLabelText(new RegExp(`^${name}, `));

const namesIn = (column) =>
  within(screen.getByLabelText(column))
    .queryAllByLabelText(/^Move or reach /)
    .map((button) => button.props.accessibilityLabel.match(/^Move or reach (.+), now/)[1]);

/** Waits until the cards drawn in a column are these, from the top. */
export const seeColumn = (column, names) => waitFor(() => expect(namesIn(column)).toEqual(names));

/** Long-presses a card, 100 points from its left and 40 from its top. Distances are from there. */
export async function lift({ id }) {
  const { handlers } = getByGestureTestId(`card-${id}`);
  await act(async () => handlers.onStart({ x: 100, y: 40, absoluteX: 500, absoluteY: 500 }));
  return {
    moveBy: (x, y) => act(async () => handlers.onUpdate({ absoluteX: 500 + x, absoluteY: 500 + y })),
    drop: () => act(async () => handlers.onEnd({}, true)),
    interrupt: () => act(async () => handlers.onEnd({}, false)),
  };
}
