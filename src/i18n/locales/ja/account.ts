import type { account as english } from '../en/account';

export const account: typeof english = {
  headline: 'すべてのラップ、\nすべてのシーズン',
  pitch: 'ラップを計測、インポートして、速くなる自分を記録。無料、広告なし。',
  data: {
    phone: { title: '端末にだけ保存', detail: '走行軌跡と動画' },
    account: { title: 'アカウントに同期', detail: 'サーキット、タイム、ガレージ、メモ' },
    shared: { title: '選んだときだけ公開', detail: '表示名、サーキット、日付、タイム' },
  },
  signIn: 'Googleでログイン',
  problems: {
    cancelled: { title: 'ログインをキャンセルしました' },
    offline: { title: 'ログインするには接続が必要です' },
    failed: { title: 'ログインできませんでした', message: '少し待ってからお試しください。' },
    expired: {
      title: 'もう一度ログインしてください',
      message: 'ログブックは未送信の変更も含めて、この端末に残っています。',
    },
  },

  stopRecordingFirst: {
    title: 'セッションを計測中です',
    message: '計測を停止してから、もう一度お試しください。',
  },

  signOut: 'ログアウト',
  signOutTitle: 'ログアウトしますか？',
  signOutMessage: 'ログブックは次のログインまでこの端末に残ります。',
  signOutUnsent: (count) =>
    `未送信の変更が${count.toLocaleString('ja')}件あります。変更はこの端末に残り、ここでもう一度ログインすると同期されます。`,
  signOutFailed: 'ログアウトできませんでした',

  deleteAccount: 'アカウントとデータを削除',
  deleteQuestion: {
    title: 'アカウントとデータを削除しますか？',
    message:
      'サーバーのログブックと公開ページ、この端末のログブック、走行軌跡、保存した動画を消去します。元に戻せません。控えが必要なら、先にデータを書き出してください。',
    confirmLabel: 'すべて削除',
  },
  nothingDeleted: '何も削除されていません',
  deleteNeedsServer: 'サーバーに接続できませんでした。接続してからもう一度お試しください。',
  deleteUnconfirmed: '削除を確認できませんでした',
  deleteUnanswered:
    'サーバーから確認が取れなかったため、アカウントが残っている可能性があります。この端末のデータは消去されていません。もう一度お試しください。',
  deleteNeedsSignIn: 'ログインの有効期限が切れていました。ログインしてからもう一度お試しください。',
  deleteUnfinished: '削除を完了できませんでした',
  deleteUnfinishedMessage: 'Stintbookを再起動し、ログインしてもう一度削除してください。',

  eraseOld: '以前のログブックを消去',
  eraseOldDetail: '削除したアカウントのデータがこの端末に残っています',
  eraseOldQuestion: {
    title: '以前のログブックを消去しますか？',
    message:
      '削除したアカウントのログブック、走行軌跡、動画がこの端末に残っています。新しいアカウントには含まれず、アップロードされることもありません。',
    confirmLabel: '消去',
    cancelLabel: '今はしない',
  },
  eraseOldFailed: '消去できませんでした',
  tryAgainLater: '少し待ってからお試しください。',
};
