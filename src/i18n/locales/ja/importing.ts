import type { importing as english } from '../en/importing';

export const importing: typeof english = {
  title: 'インポート',
  welcome: {
    title: 'ファイルをラップに',
    message: '読み込みはこの端末で行います。動画や走行軌跡がアップロードされることはありません。',
  },
  choose: 'ファイルを選択',
  chooseAnother: '別のファイルを選択',
  sources: {
    actionCam: { title: 'GoProの動画', detail: '分割されたチャプターはまとめて選んでください' },
    videoRecorder: { title: '車載レコーダーの動画', detail: 'GM パフォーマンスデータレコーダー' },
    gpsLogger: {
      title: 'VBO、CSV、GPX、NMEA',
      detail: 'VBOX、RaceChrono、RaceBox、TrackAddict、AiM、Harry’s LapTimer など',
    },
  },
  fromSpreadsheet: '表計算ソフトからインポート',
  reading: 'GPSデータを読み込み中',
  refusals: {
    unsupported: '対応していないファイルです',
    noGps: 'GPSデータが見つかりません',
    tooLarge: 'ファイルが大きすぎます',
  },
  causes: {
    unknownFormat:
      'Stintbookで読める動画やログではありません。ラップタイマーからVBO、CSV、GPX、NMEAのいずれかで書き出してください。',
    emptyFile:
      'ファイルが空です。クラウド上にある場合は先にダウンロードし、カードからコピーした場合はコピーし直してください。',
    needsExport:
      '圧縮ファイルか、.rcz や .xrk などのアプリ専用形式です。展開するか、作成したアプリからVBOまたはCSVで書き出してください。',
    damagedVideo:
      '電源断やコピーの中断などで動画が壊れています。カードからコピーし直してください。カメラや車両で再生すると修復されることもあります。',
    notOneRecording: '同じGoPro録画のチャプターではありません。1つずつインポートしてください。',
    digitsLost:
      '表計算ソフトなどで位置や時刻の桁が変わっているため、正しいラップタイムを出せません。ロガーが書き出したままのファイルを選んでください。',
    unclearTimes:
      '時刻が逆行している、途中で戻っている、または速度と合わないため、正しいラップタイムを出せません。1セッションを並べ替えずに、時刻を秒単位で書き出してください。',
    trimmedClip:
      'トリミングや書き出しでGPSデータが失われたGoProの動画です。カメラのカードにある元のファイルを選んでください。',
    videoWithoutTelemetry:
      'スマートフォンの動画や編集済みの動画にはGPSデータがありません。GoProか車載レコーダーの元のファイルを選んでください。',
    cameraWithoutGps:
      'カメラのGPSがオフだったか、HERO12のようにGPSがない機種です。カメラの設定でGPSをオンにするか、次回は「計測」をお使いください。',
    neverLocked:
      '録画中に衛星を捕捉できませんでした。次回は空が開けた場所で、数分早く電源を入れてください。',
    noPositions:
      'ログに位置情報がありません。緯度と経度のチャンネルを含めて書き出し直してください。',
    noTimes:
      '予定ルートのように、位置はあっても時刻がないログです。記録したセッションを時刻付きで書き出してください。',
    logTooLarge:
      'ログの上限は256 MBです。セッションごとに書き出すか、チャンネルを減らしてください。',
    videoTooLarge:
      '動画の上限は1本64 GBです。結合したファイルではなく、元のチャプターを選んでください。',
    indexTooLarge:
      '動画のインデックスが上限の64 MBを超えています。結合したファイルではなく、元のチャプターを選んでください。',
    tooManyFixes: '測位点の上限は200万点です。セッションごとにインポートしてください。',
  },
  unreadable: {
    title: 'ファイルを読み込めませんでした',
    message:
      'クラウド上にあるか、カードが外れたか、空き容量が足りない可能性があります。端末にコピーしてからもう一度お試しください。',
  },

  rpm: '回転数',
  chapterCount: (count) => `${count}チャプター`,
  laps: { timed: '周回数', valid: '有効', more: (count) => `ほか${count}周` },
  notices: {
    cutOff: { title: 'ファイルが途中で切れています', message: '切れる前までを読み込みました。' },
    missingChapter: {
      title: 'チャプターが抜けています',
      message: '間のラップも計測するには、すべてのチャプターをまとめて選んでください。',
    },
    unplayable: {
      title: 'ラップと一緒に再生できない動画があります',
      message: 'タイムラプス、途中で切れたファイル、重複したチャプターは除かれます。',
    },
    skipped: {
      title: (count) => `壊れた${count.toLocaleString('ja')}行を読み飛ばしました`,
      message: 'タイムは残りのデータから計算しています。',
    },
  },
  sameRun: {
    title: 'この走行はすでにログブックにあるようです',
    question: 'どちらのタイムを集計しますか？',
    answers: { file: 'このファイル', logbook: '登録済みのもの', both: '両方（別の走行）' },
    effects: {
      file: '登録済みのタイムも残りますが、ベスト、統計、走行時間からは外れます。',
      logbook: 'このファイルも保存されますが、ベスト、統計、走行時間には入りません。',
      both: 'どちらもベスト、統計、走行時間に入ります。',
    },
    unanswered: '先に、集計するタイムを選んでください。',
  },
  fit: {
    doubtful: 'ファイルが走行会のレイアウトと一致しません。',
    elsewhere: {
      title: (distance, unit, place) =>
        `${place}から${distance.toLocaleString('ja')} ${unit}離れた場所の記録です`,
      message:
        '走行会を確認してください。ラップは専用のラインで計測しますが、このレイアウトのベストとして集計されます。',
    },
    missesLine: {
      title: (place) => `${place}のラインではラップが取れません`,
      message: '別のレイアウトの走行か、ラインの位置がずれている可能性があります。',
    },
    otherLength: {
      title: (place) => `1周の距離が${place}と異なります`,
      message: '別のレイアウトの走行かもしれません。走行会を確認してください。',
    },
  },
  line: {
    useLayouts: 'レイアウトのラインに戻す',
    scope: 'このラインを使う範囲',
    scopes: { session: 'このセッションのみ', layout: 'レイアウト全体' },
    isLayouts: 'レイアウトのラインで計測しています。',
    sessionOnly: 'レイアウトのラインと、ほかのセッションのタイムは変わりません。',
    savedToLayout: (otherCount) =>
      otherCount === 0
        ? 'このラインをレイアウトに保存し、次回以降の走行にも使います。'
        : `このラインをレイアウトに保存し、この端末にあるほかの${otherCount}セッションも計測し直します。`,
    noLapsTitle: '1周分のラップが見つかりません',
    noLapsMessage:
      'ラップはラインからラインまでです。2回以上通過した場所にラインを置いてください。',
    retiming: 'セッションを計測し直しています',
    confirm: 'ラインを確定',
    noTrace: {
      title: 'この端末に走行軌跡がありません',
      message: 'このセッションを計測またはインポートした端末でラインを動かしてください。',
    },
  },
  target: {
    title: '保存先',
    event: '走行会',
    goesTo: (place, date) => `保存先：${place}（${date}）`,
    newPlace: '新しいサーキットまたはレイアウト',
    undated: 'ファイルに日付がありません。この日付で正しいか確認してください。',
    dated: (date) => `ファイルの日付は${date}です。`,
  },
  video: {
    keep: '動画を残す',
    kept: 'グラフと一緒に再生できます。',
    lapsOnly: 'ラップのみ保存します。動画は後からリンクできます。',
  },
  confirm: '確定',
};
