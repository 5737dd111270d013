import type { compare as english } from '../en/compare';

export const compare: typeof english = {
  title: 'ラップ比較',
  chooseTitle: 'ラップを選択',
  chooseHint: (place) => `${place} のセッションから2〜4周を選んでください。`,
  chosenCount: (count) => `${count}周選択中`,
  chooseMore: (count) => `あと${count}周選択`,
  compareCount: (count) => `${count}周を比較`,
  changeLaps: 'ラップを変更',
  againstPersonalBest: '自己ベストと比較',
  againstFastestTraced: '軌跡のある最速ラップと比較',
  nothingTitle: '比較できるラップがまだありません',
  nothingMessage:
    'このレイアウトでセッションを計測するかインポートしてください。手入力のタイムには走行軌跡がなく、走行軌跡は計測した端末にのみ残ります。',
  importSession: 'セッションをインポート',

  view: '表示',
  views: { overlay: '重ねる', sideBySide: '並べる' },
  reference: '基準',
  lapToExplain: '基準と比べるラップ',
  pair: (lap, reference) => `${lap} 対 ${reference}`,
  swap: '入れ替え',
  otherLine: (letter) => `ラップ ${letter} は計測ラインが異なります`,
  otherLineMessage: 'タイム差は参考になりません。セッションを開いてラインを設定し直してください。',
  sectors: 'セクター',

  whereTheTimeWent: 'タイムを失った場所',
  noCornerStandsOut: 'GPSの誤差を超えてタイムを失ったコーナーはありません。',
  coarseRate: 'ブレーキングポイントの比較には、両方のラップで5 Hz以上のGPSが必要です。',
  corner: (number) => `コーナー ${number}`,
  seconds: (figure) => `${figure} s`,
  braked: (distance, isEarlier) => `ブレーキ開始が${distance}${isEarlier ? '手前' : '奥'}`,
  atApex: (speed, isSlower) => `エイペックスで${speed}${isSlower ? '遅い' : '速い'}`,
  atExit: (speed, isSlower) => `立ち上がりで${speed}${isSlower ? '遅い' : '速い'}`,
  line: (distance, isShorter) => `走行ラインが${distance}${isShorter ? '短い' : '長い'}`,
  noOneCause: '目立った原因はありません。',
  sentence: (clauses) => `${clauses.join('、')}。`,
};
