// Half-filled forms. They stay on the device.
export const deleteDraft = (sql, account, key) => sql.run('DELETE FROM drafts WHERE account = ? AND key = ?', account.id, key);

export const createDrafts = (account) => ({
  read: (key) => account.connection.read(async (sql) => {
    const [row] = await sql.all('SELECT content FROM drafts WHERE account = ? AND key = ?', account.id, key);
    return row ? JSON.parse(row.content) : null;
  }),
  write: (key, content) => account.connection.write((sql) =>
    sql.run('INSERT OR REPLACE INTO drafts (account, key, content) VALUES (?, ?, ?)', account.id, key, JSON.stringify(content))),
  remove: (key) => account.connection.write((sql) => deleteDraft(sql, account, key)),
});
