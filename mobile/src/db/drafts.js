// Half-filled forms. They stay on the device, and are announced as `{ drafts: [{ key, content }] }`, with null once gone.
import { derivedId } from '#common/records/edits.js';
import { sameContent } from '#common/records/validation.js';

async function readDrafts(sql, account) {
  const rows = await sql.all('SELECT key, content FROM drafts WHERE account = ? ORDER BY rowid', account.id);
  return new Map(rows.map(({ key, content }) => [key, JSON.parse(content)]));
}

async function writeDraft(sql, account, key, content) {
  await sql.run(
    'INSERT OR REPLACE INTO drafts (account, key, content) VALUES (?, ?, ?)',
    account.id,
    key,
    JSON.stringify(content),
  );
  sql.afterCommit(() => account.emit({ drafts: [{ key, content }] }));
}

/** A form has one key, so a second draft of it waits under another, and names the form's in `formKey`. */
const writeSpare = (sql, account, formKey, content) =>
  writeDraft(sql, account, derivedId(formKey, JSON.stringify(content)), { ...content, formKey });

/** Adds the drafts of `copy` to the account's own. */
export async function carryDrafts(sql, account, copy) {
  const own = await readDrafts(sql, account);
  for (const [key, content] of await readDrafts(sql, copy)) {
    if (!own.has(key)) await writeDraft(sql, account, key, content);
    else if (!sameContent(own.get(key), content)) await writeSpare(sql, account, key, content);
  }
}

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
      account.connection.read(async (sql) =>
        account.emit({ drafts: [...(await readDrafts(sql, account))].map(([key, content]) => ({ key, content })) }),
      ),
    write: (key, content) => account.connection.write((sql) => writeDraft(sql, account, key, content)),
    /** Gives a spare draft to its form, whose present one becomes a spare. */
    swapIn: (key) =>
      account.connection.write(async (sql) => {
        const drafts = await readDrafts(sql, account);
        const { formKey, ...content } = drafts.get(key) ?? {};
        if (!formKey) return;
        await deleteDraft(sql, account, key);
        if (drafts.has(formKey)) await writeSpare(sql, account, formKey, drafts.get(formKey));
        await writeDraft(sql, account, formKey, content);
      }),
    remove: (key) => account.connection.write((sql) => deleteDraft(sql, account, key)),
  };
}
