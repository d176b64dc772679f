// When a hall's Wi-Fi comes back, hundreds of pushes arrive together. They wait here while they are still compressed,
// which bounds the memory that they take, and leaves gaps for the devices that only ask what is new.
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { Semaphore } from 'async-mutex';

const AT_ONCE = 4;
const SMALL_BODY_BYTES = 2000;
// Node accepts one connection on each pass of its event loop, so a pass must not always hold a large push.
const PASSES_BEFORE_LARGE = 50;

/** Gives `inTurn(request, work)`. Small bodies go first, and a caller that gave up is skipped. */
export function createTurns() {
  const turns = new Semaphore(AT_ONCE);
  return (request, work) => {
    const bytes = request.headers['content-length'] ?? Infinity;
    const takeTurn = async () => {
      for (let passes = bytes > SMALL_BODY_BYTES ? PASSES_BEFORE_LARGE : 1; passes; passes--) await letOthersIn();
      return request.socket.destroyed || work();
    };
    return turns.runExclusive(takeTurn, 1, -bytes);
  };
}
