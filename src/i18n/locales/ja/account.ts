import type { account as english } from '../en/account';

export const account: typeof english = {
  signIn: 'Googleでログイン',
  problems: {
    cancelled: 'ログインをキャンセルしました',
    offline: 'ログインするには接続が必要です',
    failed: 'ログインできませんでした',
  },
};
