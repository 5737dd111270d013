import type { share as english } from '../en/share';

export const share: typeof english = {
  title: '共有設定',
  isPublic: '公開ページ',
  isOn: 'オン。リンクを知っている人は誰でも見られます。',
  isOff: 'オフ。誰にも表示されません。',
  offline: {
    title: 'オフラインです',
    message: 'リンクの変更や公開の切り替えには接続が必要です。',
  },
  notChecked: {
    title: 'サーバーに接続できません',
    message: 'この端末で最後に確認したときの設定を表示しています。',
  },
  notSaved: 'サーバーに接続できませんでした。接続してからもう一度お試しください。',

  displayName: '表示名',
  slug: 'スラッグ',
  slugPlaceholder: 'fast-lane',
  slugHint: 'リンクの末尾です。英数字とハイフンで3〜30文字。',
  slugBecomes: (slug) => `リンクの末尾は /${slug} になります`,
  slugInvalid: '英字（a〜z）、数字、ハイフンで3〜30文字にしてください。',
  slugNeeded: 'リンクに使うスラッグを入力してください。',
  slugInUse: 'このスラッグは使われています',
  saving: '保存しています…',

  copy: 'リンクをコピー',
  copied: 'コピーしました',
  send: 'リンクを共有',

  preview: 'ほかの人に見える内容',
  neverShown: 'メモ、メールアドレス、車両、セッティング、走行軌跡、動画は表示されません。',
  unnamedDriver: 'Stintbookのドライバー',
  lead: 'ベストラップと上達の記録',
  noLaps: 'まだラップがありません。最初の走行会のあとに表示されます。',
  totals: { tracks: 'サーキット', events: '走行会', laps: 'ラップ', seasons: 'シーズン' },
};
