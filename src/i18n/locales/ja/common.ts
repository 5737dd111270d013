import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Stintbook',
  tabs: { home: 'ホーム', tracks: 'サーキット', garage: 'ガレージ', settings: '設定' },

  save: '保存',
  add: '追加',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除',
  edit: '編集',
  showMore: 'さらに表示',
  openSettings: '設定を開く',
  tryAgain: '再試行',
  loading: '読み込み中',
  noCar: '車両なし',
  notes: 'メモ',
  notesHint: '非公開です。公開ページには表示されません。',
  none: '—',

  date: (isoDate) => format(parseISO(isoDate), 'yyyy年M月d日'),
  time: (isoInstant) => format(parseISO(isoInstant), 'H:mm'),
  lapCount: (count) => `${count.toLocaleString('ja')}周`,
  lapName: (number) => (number === 0 ? 'アウト' : `ラップ ${number}`),
  bestLap: 'ベストラップ',
  personalBest: '自己ベスト',
  conditionsLabel: '路面',
  conditions: { dry: 'ドライ', damp: 'ハーフウェット', wet: 'ウェット' },
  sources: {
    live: '端末のGPS',
    videoRecorder: '車載レコーダー',
    actionCam: 'GoPro',
    gpsLogger: 'GPSロガー',
    manual: '手入力',
  },
  timedWith: (source, rateHz) => (rateHz === null ? source : `${source}、${rateHz} Hz`),
  invalidReasons: {
    outLap: 'アウトラップ',
    gpsGap: 'GPSの途切れ',
    stop: '停車あり',
    distance: '距離が通常と異なる',
    tooSlow: '中央値の3倍超',
  },

  form: {
    required: '入力してください。',
    choose: '選択…',
    tooLong: (limit) => `${limit.toLocaleString('ja')}文字以内で入力してください。`,
    notANumber: '32.5 のように数値を入力してください。',
    outOfRange: (min, max) => `${min}から${max}までの数値を入力してください。`,
    hasErrors: '印の付いた項目を確認してください。',
    discardTitle: '変更を破棄しますか？',
    discardMessage: '入力した内容はまだ保存されていません。',
    discard: '破棄',
    keepEditing: '編集を続ける',
  },

  errors: {
    saveFailed: '保存できませんでした',
    nothingChanged: '何も変更されていません。もう一度お試しください。',
    diskFull: '端末の空き容量がありません。空きを作ってからもう一度お試しください。',
    loadFailed: '読み込めませんでした',
    crashTitle: '問題が発生しました',
    logbookIsSafe: 'ログブックはこの端末に保存されたままです。',
    notFoundTitle: 'ログブックに見つかりません',
    notFoundMessage: 'この端末か別の端末で削除された可能性があります。',
    goHome: 'ホームへ',
  },
};
