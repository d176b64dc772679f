// When a hall's Wi-Fi comes back, hundreds of pushes arrive together. They wait here while they are still compressed,
// which bounds the memory that they take, and leaves gaps for the devices that only ask what is new.
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { Semaphore } from 'async-mutex';

const AT_ONCE = 4;

/** Gives `inTurn(request, work)`. Small bodies go first, and a caller that gave up is skipped. */
export function createTurns() {
  const turns = new Semaphore(AT_ONCE);
  return (request, work) => {
    const priority = -(request.headers['content-length'] ?? Infinity);
    return turns.runExclusive(() => letOthersIn().then(() => request.socket.destroyed || work()), 1, priority);
  };
}
