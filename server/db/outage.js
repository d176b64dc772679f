// A full or failing disk, and PostgreSQL's codes for a full disk and for the read-only mode that hosts then impose.
const NO_ROOM_CODE = /^(ENOSPC|EDQUOT|SQLITE_(FULL|IOERR)|53100|25006)/;
// Network errors, SQLite's passing ones, and PostgreSQL's classes for connection, rollback, resources and shutdown.
const OUTAGE_CODE =
  /^(E(CONN|HOST|NET|NOTFOUND|NOENT|PIPE|TIMEDOUT|AI_)|SQLITE_(BUSY|CANTOPEN)|DATABASE_FILE_GONE|08|40|53|55|57)/;
// The pg driver gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;

export const isOutOfRoom = (error) => NO_ROOM_CODE.test(error.code);

/** Whether the database is out of reach for now, so that the same request may succeed later. */
export const isOutage = (error) => isOutOfRoom(error) || OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);
