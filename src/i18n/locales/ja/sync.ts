import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: '同期',
  synced: '同期済み',
  syncing: '同期中',
  pending: (count) => `未送信 ${count.toLocaleString('ja')}`,
  error: '同期エラー',

  allSent: 'ログブックは同期されています',
  checkedAt: (time) => `最終確認 ${time}`,
  underWay: '同期しています',
  problems: {
    offline: {
      title: 'オフラインです',
      message: '変更はこの端末に保存され、電波が戻ると同期されます。',
    },
    unreachable: {
      title: 'サーバーに接続できません',
      message: '変更はこの端末に保存されています。自動で再試行します。',
    },
    unavailable: {
      title: 'サーバーで問題が起きています',
      message: '変更はこの端末に保存されています。自動で再試行します。',
    },
    signedOut: {
      title: 'ログインの有効期限が切れました',
      message: '計測はそのまま続きます。停止後にもう一度ログインしてください。',
    },
    refused: {
      title: 'サーバーが同期を受け付けませんでした',
      message: '変更はこの端末に保存されています。続く場合はStintbookを更新してください。',
    },
    unreadable: {
      title: 'Stintbookを更新してください',
      message: 'このバージョンでは読み取れないデータがサーバーから届きました。',
    },
    diskFull: {
      title: '端末の空き容量がありません',
      message: '空きを作ると同期を再開します。',
    },
    phone: {
      title: 'この端末で同期できませんでした',
      message: 'データは失われていません。続く場合はStintbookを再起動してください。',
    },
  },
  someRefused: '一部の変更をサーバーが受け付けませんでした',
  refusal: (reason) => `変更はこの端末に残り、同期のたびに再送されます。理由：「${reason}」`,

  waiting: '送信待ち',
  tables: {
    users: '設定',
    tracks: 'サーキット',
    layouts: 'レイアウト',
    cars: '車両',
    mods: 'カスタム',
    consumables: '消耗品',
    events: '走行会',
    setups: 'セッティング',
    sessions: 'セッション',
    laps: 'ラップ',
  },
  neverSent: '走行軌跡と動画は同期されず、この端末にだけ保存されます。',
  syncNow: '今すぐ同期',
};
