import type { recording as english } from '../en/recording';

export const recording: typeof english = {
  record: '計測',
  start: 'スタート',
  track: 'サーキット',
  newTrack: '新しいサーキット',
  findTrack: 'GPSで自動判定',
  findTrackHint: 'このまま開始できます。現在地がわかり次第、サーキットを設定します。',
  newTrackHint: 'ラインの設定は不要です。1周するとラップが表示されます。',
  trackName: 'サーキット名（任意）',
  unnamedTrack: (date) => `新しいサーキット（${date}）`,
  car: '車両',
  joinsEvent: '今日の走行会に追加します。',
  startsEvent: '今日の走行会を新しく作成します。',
  speak: { title: 'ラップタイムを読み上げる', detail: '画面の点灯中、1周ごとに' },
  hide: { title: '走行中はタイムを隠す', detail: '表示も読み上げもしません' },
  forceQuitReminder: '画面ロック中も計測できます。アプリを終了するとGPSが止まります。',

  blockers: {
    denied: {
      title: '位置情報が許可されていません',
      message: 'ラップの計測にはGPSを使います。設定で位置情報を許可してください。',
    },
    approximate: {
      title: '正確な位置情報がオフです',
      message: 'おおよその位置では計測できません。設定で正確な位置情報をオンにしてください。',
    },
    servicesOff: {
      title: '位置情報サービスがオフです',
      message: '端末の位置情報がオフになっています。設定でオンにしてください。',
    },
  },
  whileInUse: {
    title: '画面を消すと計測が止まることがあります',
    message: '位置情報を「常に許可」にすると確実です。',
  },
  alwaysQuestion: {
    title: '画面を消しても計測を続けますか？',
    message:
      'Stintbookはスタートから停止までの間、アプリを閉じているときや使用していないときも、ラップの記録に位置情報を使います。走行軌跡はこの端末にだけ保存されます。次の画面で「常に許可」を選んでください。',
    confirmLabel: '続ける',
    cancelLabel: '今はしない',
  },
  forceQuitQuestion: {
    title: '計測中はアプリを終了しないでください',
    message:
      'iPhoneではアプリをスワイプで終了すると、開き直すまでGPSが止まります。それまでの記録は残ります。画面のロックやほかのアプリの使用は問題ありません。',
    confirmLabel: '計測を開始',
    cancelLabel: 'キャンセル',
  },
  startFailed: {
    title: '計測を開始できませんでした',
    message: '位置情報の設定を確認して、もう一度お試しください。',
  },

  gps: { searching: 'GPS測位中', good: 'GPS', weak: 'GPS', lost: 'GPSなし' },
  weakGps: 'GPS信号が弱い',
  weakGpsAdvice: '空が見える位置に端末を置いてください。',
  outLap: 'アウトラップ',
  lapsTimed: (count) => `${count}周計測`,
  currentLap: '現在のラップ',
  delta: 'ベストとの差',
  lastLap: '前のラップ',
  timesHidden: '停止するまでタイムは表示されません',
  lineStatus: { searching: 'コースを判定中', provisional: '仮の計測ライン' },
  leave: '計測を続けたままこの画面を閉じる',
  holdToStop: '長押しで停止',
  stop: '計測を停止',
  saving: '保存中',
  stopFailed: '計測は続いています。もう一度お試しください。',
  nothingRecorded: {
    title: '記録はありません',
    message: 'GPSの位置を取得できなかったため、セッションは保存されませんでした。',
  },

  keepRecording: '計測を続ける',
  prompts: {
    twoHours: {
      title: '2時間を超えました。停止しますか？',
      body: 'Stintbookは計測を続けています。',
    },
    parked: { title: '10分間停車中です。停止しますか？', body: 'Stintbookは計測を続けています。' },
  },
  saveProblems: {
    diskFull: {
      title: '端末の空き容量がありません',
      body: '新しいラップは未保存です。Stintbookを終了せずに空き容量を増やしてください。',
    },
    writeFailed: {
      title: '最新のラップを保存できませんでした',
      body: '再試行しています。Stintbookを終了しないでください。',
    },
  },

  channels: { ongoing: '現在のラップ', prompt: '計測のお知らせ' },
  gpsNotice: { title: 'StintbookがGPSを使用中', body: '停止するまでラップを計測します。' },
  lapNotice: (lap) => `計測中 – ${lap === 0 ? 'アウトラップ' : `ラップ ${lap}`}`,
  spoken: {
    languageCode: 'ja',
    time: (minutes, seconds) => (minutes === 0 ? `${seconds}秒` : `${minutes}分${seconds}秒`),
    best: (time) => `${time}、ベストラップ`,
  },
};
