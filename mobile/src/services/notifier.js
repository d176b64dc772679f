const MOST_CALLS = 1000;

/**
 * The Notifier: `schedule(id, dueDate, text)` sets or replaces the reminder with that id, and `cancel(id)` removes it.
 * This one records its latest `calls` and sends nothing. To send reminders, export another with the same two methods.
 */
export const notifier = {
  calls: [],
  schedule: (id, dueDate, text) => record({ method: 'schedule', id, dueDate, text }),
  cancel: (id) => record({ method: 'cancel', id }),
};

function record(call) {
  if (notifier.calls.push(call) > 2 * MOST_CALLS) notifier.calls.splice(0, MOST_CALLS);
}
