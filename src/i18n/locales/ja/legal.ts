import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  about: 'このアプリについて',
  version: (version) => `バージョン ${version}`,
  pitch: 'サーキット走行を楽しむ人のための、課金も広告もない無料のログブックです。',
  whereDataGoes: 'データの保存先',
  documents: { privacy: 'プライバシーポリシー', terms: '利用規約' },
  languageNote: 'この文書は英語のみです。',
  contact: '運営者の連絡先',
  licences: 'サードパーティライセンス',
  andOthers: (count) => `ほか${count}件`,
};
