import type { typedLaps as english } from '../en/typedLaps';

export const typedLaps: typeof english = {
  addTitle: 'セッションを追加',
  editTitle: 'ラップタイムを編集',
  times: 'ラップタイム',
  timesHint: '1行に1つ。ベストラップだけでも、計時表の列を貼り付けてもかまいません。',
  needsOne: '1:58.432 のように、ラップタイムを1つ以上入力してください。',
  read: (count) => `${count}周を読み取りました`,
  leftOut: (count) => `読み取れない${count}行は保存されません`,
  line: (lineNumber, problem) => `${lineNumber}行目：${problem}`,
  problems: {
    heading: '見出しのため除外',
    noTime: '0:10〜30:00のタイムではありません',
    severalTimes: 'タイムが複数あります。ラップタイムだけ残してください',
  },
};
