import { SHEET_LIMITS } from '../../../domain/history/sheet';
import { LIMITS } from '../../../domain/limits';
import type { history as english } from '../en/history';
import { common } from './common';

const limit = `${SHEET_LIMITS.megabytes} MB、${SHEET_LIMITS.rows.toLocaleString('ja')}行`;

export const history: typeof english = {
  title: '過去のシーズンをインポート',
  headline: '表のタイムをラップに',
  intro: '1ラップ（またはその日のベスト）を1行にした表を、CSV（UTF-8）で保存してください。',
  fields: { date: '日付', track: 'サーキット', lapTime: 'タイム' },
  exampleLabel: '表の例',
  exampleRows: [
    ['2024/5/3', '筑波', '1:09.870'],
    ['2024/5/3', '筑波', '1:08.432'],
    ['2025/4/19', '鈴鹿', '2:39.6'],
  ],
  optionalColumns: 'レイアウト、車両、セッション、主催者、メモの列は任意です。順番は自由です。',
  previewFirst: '保存前に内容を確認できます。登録済みのラップは重複しません。',
  limit: `上限は${limit}です。`,
  choose: 'CSVファイルを選択',
  chooseAnother: '別のファイルを選択',

  reading: '表を読み込み中',
  saving: 'ラップを追加中',
  failed: '何もインポートされませんでした',
  refusals: {
    tooLarge: `上限は${limit}です。分割してインポートしてください。`,
    workbook:
      'ブック形式またはZIPのファイルです。「CSV UTF-8」で保存したファイルを選んでください。',
    notUtf8: 'UTF-8のテキストではありません。「CSV UTF-8」で保存したファイルを選んでください。',
    noRows: '見出しの下に行がありません。',
  },
  missingColumns: (headings) =>
    `${headings.map((heading) => `「${heading}」`).join('')}の列がありません。見出しを追加または変更してください。`,

  dateQuestion: (text, line) => `${line}行目の ${text} はどちらの日付ですか？`,
  dateHint: 'どちらにも読める日付は、すべて同じ順序で読み取ります。',

  newLaps: '新しいラップ',
  newEvents: '新しい走行会',
  knownLaps: '登録済みのラップ',
  uncounted: (count) => `無効とされている${common.lapCount(count)}は取り込みません。`,
  ignoredColumns: (headings) => `使用しない列：${headings.join('、')}`,
  confirm: (count) => `${common.lapCount(count)}をインポート`,
  nothingNew: '新しい記録はありません',
  tracks: 'サーキット',
  cars: '車両',
  events: '走行会',
  isNew: '新規',
  isMatched: '登録済み',
  lapsAdded: (count) => (count > 0 ? `+${common.lapCount(count)}` : '追加なし'),
  showMore: (count) => `さらに表示（残り${count.toLocaleString('ja')}件）`,

  unreadable: (count) => `読み取れない行：${count.toLocaleString('ja')}行`,
  unreadableHint: '残りを先に取り込み、表を直してからもう一度インポートできます。',
  line: (line, reason) => `${line}行目：${reason}`,
  reasons: {
    noDate: '日付がありません',
    noTrack: 'サーキットがありません',
    noLapTime: 'タイムがありません',
    badDate: '年を含む日付ではありません',
    badLapTime: 'ラップタイムではありません',
    badCounted: '有効か無効か分かりません',
    nameTooLong: `名前が${LIMITS.nameLength}文字を超えています`,
    notesTooLong: `メモが${LIMITS.notesLength.toLocaleString('ja')}文字を超えています`,
    extraCells: 'セルが見出しより多くあります',
    badQuotes: '引用符が対になっていません',
  },

  done: (count) => `${common.lapCount(count)}をインポートしました`,
  doneMessage: 'サーキットを開くと、シーズンごとの上達を確認できます。',
  seeTracks: 'サーキットを見る',
};
