import type { Reader } from '../database/schema';

export async function isRecording({ query }: Reader): Promise<boolean> {
  const running = await query
    .selectFrom('shownSessions')
    .select('id')
    .where('state', '=', 'recording')
    .executeTakeFirst();
  return running !== undefined;
}
