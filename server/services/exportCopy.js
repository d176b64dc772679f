// One account's live records in a nameless temporary file, which the system removes when it is closed or the process ends.
import Sqlite from 'better-sqlite3';

export function openExportCopy() {
  const copy = new Sqlite('').exec(`
    pragma journal_mode = memory;
    pragma cache_size = -2000;
    create table records (version integer primary key, entity text, id text, stamp integer, payload text, unique (entity, id));
    create index in_order on records (entity);
  `);
  const put = copy.prepare('insert or replace into records values (?, ?, ?, ?, ?)');
  const drop = copy.prepare('delete from records where entity = ? and id = ?');
  const find = copy.prepare('select 1 from records where entity = ? and id = ?').pluck();
  const inOrder = copy.prepare('select * from records where entity = ? and version > ? order by version');
  const entities = new Set();

  return {
    entities,
    /** Takes the rows of `readRows`. */
    store: copy.transaction((rows) => {
      for (const { key, version, stamp, payload } of rows) {
        const [, entity, id] = key.split('/');
        if (!payload) drop.run(entity, id);
        else put.run(version, entity, id, stamp, payload);
        if (payload) entities.add(entity);
      }
    }),
    isLive: (entity, id) => typeof id === 'string' && Boolean(find.get(entity, id)),
    /** An entity's next rows after a version, up to about `maxLength` characters. */
    readPage(entity, after, maxLength) {
      const rows = [];
      let length = 0;
      for (const row of inOrder.iterate(entity, after)) {
        rows.push(row);
        if ((length += row.payload.length) >= maxLength) break;
      }
      return rows;
    },
    close: () => copy.close(),
  };
}
