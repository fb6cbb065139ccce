import type { Prompt } from '../../domain/prompt';
import type { PromptRepository } from '../promptRepository';
import type { ExecuteSql } from './connection';
import type { Database } from './database';

type PromptRow = Omit<Prompt, 'isEdited'> & { isEdited: number };

const RESTORE_SQL =
  'UPDATE prompts SET title = defaultTitle, hint = defaultHint';

export async function restoreAllPromptRows(execute: ExecuteSql): Promise<void> {
  await execute(RESTORE_SQL);
}

export function createSqlPromptRepository({
  read,
  write,
}: Database): PromptRepository {
  return {
    listPrompts: () =>
      read(async execute => {
        const rows = await execute<PromptRow>(
          'SELECT * FROM prompts ORDER BY sortOrder',
        );
        return rows.map(row => ({ ...row, isEdited: row.isEdited === 1 }));
      }),

    updatePrompt: (promptId, { title, hint }) =>
      write(async execute => {
        await execute('UPDATE prompts SET title = ?, hint = ? WHERE id = ?', [
          title,
          hint,
          promptId,
        ]);
      }),

    restorePrompt: promptId =>
      write(async execute => {
        await execute(`${RESTORE_SQL} WHERE id = ?`, [promptId]);
      }),

    restoreAllPrompts: () => write(restoreAllPromptRows),
  };
}
