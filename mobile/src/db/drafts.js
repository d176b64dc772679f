// Half-filled forms. They stay on the device, and are announced as `{ drafts: [{ key, content }] }`, with null once gone.
export async function deleteDraft(sql, account, key) {
  await sql.run('DELETE FROM drafts WHERE account = ? AND key = ?', account.id, key);
  sql.afterCommit(() => account.emit({ drafts: [{ key, content: null }] }));
}

export function createDrafts(account) {
  const openForms = new Set();
  return {
    /** Notes that a form is open on these stored records, and gives the function that says it has closed. */
    noteOpenForm(ids) {
      openForms.add(ids);
      return () => void openForms.delete(ids);
    },
    /** The stored records that an open form or a draft may yet save. */
    async idsInForms(sql) {
      const drafted = await sql.all(
        "SELECT part.value ->> '$.original.id' AS id FROM drafts, json_each(content, '$.parts') part WHERE account = ?",
        account.id,
      );
      return [...[...openForms].flat(), ...drafted.flatMap(({ id }) => id ?? [])];
    },
    load: () =>
      account.connection.read(async (sql) => {
        const rows = await sql.all('SELECT key, content FROM drafts WHERE account = ? ORDER BY rowid', account.id);
        account.emit({ drafts: rows.map(({ key, content }) => ({ key, content: JSON.parse(content) })) });
      }),
    write: (key, content) =>
      account.connection.write(async (sql) => {
        await sql.run(
          'INSERT OR REPLACE INTO drafts (account, key, content) VALUES (?, ?, ?)',
          account.id,
          key,
          JSON.stringify(content),
        );
        sql.afterCommit(() => account.emit({ drafts: [{ key, content }] }));
      }),
    remove: (key) => account.connection.write((sql) => deleteDraft(sql, account, key)),
  };
}
