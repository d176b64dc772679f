// expo-sqlite's own worker can never be started again, so one closed file handle would end all saving until a reload.
// This one runs the same SQLite on the same files, is replaced when it breaks, and takes one round trip for a statement.

// A worker that has just ended lets go of its files a moment later.
const STILL_HELD = ['NoModificationAllowedError', 'InvalidStateError'];
const TRIES_WHILE_HELD = 10;
const PAUSE_MS = 200;

function startWorker() {
  const worker = new Worker(new URL('./worker', window.location.href));
  const waiting = [];
  const line = {
    isBroken: false,
    send: (request) =>
      new Promise((resolve, reject) => {
        waiting.push({ resolve, reject });
        worker.postMessage(request);
      }),
  };

  function abandon(fault) {
    worker.terminate();
    line.isBroken = true;
    for (const { reject } of waiting.splice(0)) reject(Object.assign(new Error(), fault, { isInterrupted: true }));
  }

  worker.onerror = (event) => {
    event.preventDefault();
    abandon({ name: 'NetworkError', message: 'The database’s script did not load.' });
  };
  worker.onmessage = ({ data: { rows, fault, isBroken } }) => {
    if (isBroken) abandon(fault);
    else if (fault) waiting.shift().reject(Object.assign(new Error(), fault));
    else waiting.shift().resolve(rows);
  };
  return line;
}

/**
 * Starts loading SQLite, and gives a function that opens the database file, with the calls of expo-sqlite that the app uses.
 * After an error with `isInterrupted`, any open transaction is gone, and the next call opens the file afresh.
 */
export function prepareSqlite(file) {
  let worker = startWorker();

  async function call(text, values, triesLeft = TRIES_WHILE_HELD) {
    if (worker.isBroken) worker = startWorker();
    try {
      return await worker.send({ file, text, values });
    } catch (error) {
      if (!error.isOpening || !STILL_HELD.includes(error.name) || !triesLeft) throw error;
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
      return call(text, values, triesLeft - 1);
    }
  }

  return async () => ({ execAsync: call, runAsync: call, getAllAsync: call });
}
