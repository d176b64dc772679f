import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { ImportRefusal } from '#common/input/importing/refusals.js';
import { newId } from '#services/ids.js';
import { loadFileFormats } from '#services/loadFileFormats.js';

export const describeFailure = (error) =>
  error instanceof ImportRefusal ? error.message : 'This could not be read. Try again, or paste its rows.';

/**
 * Runs `work(signal)` whenever it changes, and stops the run before. Gives the last `value` or `error`, and `isBusy`
 * while that is out of date. Null work leaves things as they are.
 */
function useWork(work) {
  const [result, setResult] = useState({ work: null });
  useEffect(() => {
    const run = new AbortController();
    const settle = (outcome) => run.signal.aborted || setResult({ work, ...outcome });
    work?.(run.signal).then(
      (value) => settle({ value }),
      (error) => settle({ error: describeFailure(error) }),
    );
    return () => run.abort();
  }, [work]);
  return { ...result, isBusy: Boolean(work) && result.work !== work };
}

/**
 * Reads `input`, which has `bytes` or `text`, and keeps the preview in step with what is `chosen` and with the account.
 * Gives `{ formats, encoding, preview, error, isBusy }`.
 */
export function usePreview(input, chosenEncoding, chosen, isPaused) {
  const records = useSelector((state) => state.records);
  const plan = useSelector((state) => state.session.user.plan);

  const reading = useWork(
    useMemo(
      () => async (signal) => {
        const formats = await loadFileFormats();
        const encoding = input.bytes && (chosenEncoding ?? formats.encodingOf(input.bytes));
        const read = input.bytes ? formats.readFile(input.bytes, { encoding, signal }) : formats.readText(input.text, { signal });
        // A refusal keeps the encoding in reach, as another one may be the cure.
        const outcome = await read.then(
          (source) => ({ source }),
          (error) => ({ refusal: describeFailure(error) }),
        );
        return { formats, encoding, ...outcome };
      },
      [input, chosenEncoding],
    ),
  );
  const { formats, encoding, source, refusal } = reading.value ?? {};
  const planning = useWork(
    useMemo(
      () => (source && !isPaused ? (signal) => formats.previewImport(source, chosen, { records, plan, newId, signal }) : null),
      [formats, source, chosen, records, plan, isPaused],
    ),
  );
  const isBusy = reading.isBusy || planning.isBusy;
  const error = !isBusy && (reading.error ?? refusal ?? planning.error);
  return { formats, encoding, preview: source && planning.value, error, isBusy };
}
