// Network errors, SQLite's passing ones, and PostgreSQL's classes for connection, rollback, resources and shutdown.
const OUTAGE_CODE = /^(E(CONN|HOST|NET|NOTFOUND|NOENT|PIPE|TIMEDOUT|AI_)|SQLITE_(BUSY|FULL|IOERR)|08|40|53|55|57)/;
// The pg driver gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;

/** Whether the database is out of reach for now, so that the same request may succeed later. */
export const isOutage = (error) => OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);
