import { ARCHIVE_LIMITS } from '../../../domain/backup/archive';
import type { backup as english } from '../en/backup';

const { gigabytes, traces } = ARCHIVE_LIMITS;

export const backup: typeof english = {
  title: '書き出しと復元',
  contents: { events: '走行会', sessions: 'セッション', traces: '走行軌跡' },
  recordingRuns: '計測を停止してから、もう一度お試しください。',

  export: {
    title: 'すべての記録を持ち出す',
    message: 'ログブック、ガレージ、走行軌跡、表計算ソフト用のラップ一覧を1つのZIPにまとめます。',
    noVideo: '動画は含みません。別途保管が必要です。',
    isPrivate: 'メモと走行した位置が含まれます。',
    withoutRecording: '計測中のセッションは含まれません。',
    action: 'すべてのデータを書き出す',
    working: 'アーカイブを作成中',
    failed: '書き出せませんでした',
  },

  restore: {
    title: 'アーカイブから復元',
    message:
      'アーカイブを走行軌跡ごと、このアカウントに追加します。その後の変更はそのまま残ります。',
    action: 'アーカイブを選択',
    question: (date) => `${date}のアーカイブを復元しますか？`,
    warning:
      'ログブックと内容が異なる場合は、新しい変更が優先されます。結果は他の端末にも同期されます。',
    confirm: '復元',
    working: '復元中',
    failed: '何も復元されませんでした',
    done: '復元しました',
    doneMessage: '追加または更新したもの：',
    nothingNew: '復元するものはありません',
    nothingNewMessage: 'アーカイブは正常ですが、ログブックより新しい内容はありません。',
  },

  refusals: {
    foreign:
      'Stintbookのアーカイブではありません。「すべてのデータを書き出す」で作成したZIPファイルを選んでください。',
    cutOff:
      'アーカイブが途中で切れています。ダウンロードやコピーの完了を待つか、もう一度書き出してください。',
    damaged: 'アーカイブが破損しています。別のコピーを試すか、もう一度書き出してください。',
    newerVersion: '新しいStintbookで作成されたアーカイブです。アプリを更新してからお試しください。',
    tooLarge: `アーカイブの上限は${gigabytes} GB、走行軌跡${traces.toLocaleString('ja')}件です。`,
  },

  vbo: {
    title: 'VBOで共有',
    detail: 'Circuit Toolsやコーチ向け',
    preparing: 'ファイルを準備中…',
    failed: 'セッションを共有できませんでした',
  },
};
