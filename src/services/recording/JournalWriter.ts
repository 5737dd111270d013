import type { GpsFix } from '../../device/recording';
import type { SaveProblem } from '../../domain/liveRecording';
import { isDiskFull } from '../database/diskFull';
import type { Reader } from '../database/schema';
import { writeFixes, writeMemo, type Memo } from './journal';

/** Writes one recording's fixes and memo. What fails to be written is kept for the next try. */
export class JournalWriter {
  problem: SaveProblem | null = null;
  memo: Memo;
  private savedMemo: Memo;
  private unsavedFixes: GpsFix[] = [];

  constructor(
    private readonly database: Reader,
    private readonly sessionId: string,
    memo: Memo,
  ) {
    this.memo = memo;
    this.savedMemo = memo;
  }

  append(fixes: readonly GpsFix[]): Promise<void> {
    this.unsavedFixes = this.unsavedFixes.concat(fixes);
    return this.save();
  }

  remember(changes: Partial<Memo>): Promise<void> {
    this.memo = { ...this.memo, ...changes };
    return this.save();
  }

  private async save(): Promise<void> {
    try {
      await writeFixes(this.database, this.sessionId, this.unsavedFixes);
      this.unsavedFixes = [];
      if (this.memo !== this.savedMemo) await writeMemo(this.database, this.memo);
      this.savedMemo = this.memo;
      this.problem = null;
    } catch (error) {
      this.problem = isDiskFull(error) ? 'diskFull' : 'writeFailed';
    }
  }
}
