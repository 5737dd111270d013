import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  vbo: {
    title: 'VBOで共有',
    detail: 'Circuit Toolsでの分析やコーチへの送付に',
    preparing: 'ファイルを準備中…',
    failed: 'セッションを共有できませんでした',
  },
};
