import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  unnamedDriver: 'ドライバー',
  publicPage: '公開ページ',
  publicPageDetail: 'ベストラップをリンクで共有',

  units: '単位',
  speed: '速度',
  pressure: '空気圧',

  display: '表示',
  theme: 'テーマ',
  themes: { system: '自動', dark: 'ダーク', light: 'ライト' },
  language: '言語',
  languages: { system: '自動', en: 'English', ja: '日本語' },

  recording: '計測',

  yourData: 'データ',
  exportAll: 'すべてのデータを書き出す',
  exportAllDetail: 'アーカイブの保存と復元',
  importHistoryDetail: '表計算ソフトのタイムから',

  about: 'Stintbookについて',
};
