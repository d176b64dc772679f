// Half-filled forms. They stay on the device, and are announced as `{ drafts: [{ key, content }] }`, with null once gone.
export async function deleteDraft(sql, account, key) {
  await sql.run('DELETE FROM drafts WHERE account = ? AND key = ?', account.id, key);
  sql.afterCommit(() => account.emit({ drafts: [{ key, content: null }] }));
}

export const createDrafts = (account) => ({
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
});
