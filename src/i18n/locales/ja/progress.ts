import type { progress as english } from '../en/progress';

export const progress: typeof english = {
  layout: 'レイアウト',
  sinceFirstEvent: (gap) => `初回の走行会から ${gap}秒`,

  all: 'すべて',
  season: 'シーズン',
  noMatchTitle: '条件に合うラップがありません',
  noMatchMessage: '条件を変えるか、絞り込みを解除するとすべてのラップが表示されます。',
  clearFilters: '絞り込みを解除',

  chart: '走行会ごとのベストラップ',
  higherIsFaster: '上ほど速い',
  chartLabel: '「シーズン」の一覧にあるタイムのグラフ',
  bestSoFar: 'ベスト更新',
  earlierEvent: '前の走行会',
  laterEvent: '次の走行会',

  paceTrend: 'ペースの推移',
  perMonth: '1か月あたり',
  shortTrend: (days) => `1か月あたり（${days}日未満から算出）`,
  noTrend: { tooFewEvents: '走行会が3回必要です', oneDate: 'すべて同じ日付です' },
  seasonGain: '前シーズン比',
  seasonPair: (year, overYear) => `${year}年 対 ${overYear}年`,
  noEarlierSeason: '前シーズンなし',
  seconds: (figure) => `${figure} s`,

  seasons: 'シーズン',
  emptyTitle: 'まだラップがありません',
  emptyMessage: 'このレイアウトの走行会を記録すると、ベストラップがグラフに表示されます。',
};
