import type { WatcherText } from './en';

const RELATION_SUFFIXES = { near: '付近', above: 'の上部', below: 'の下部', past: 'の先' };

export const ja: WatcherText = {
  language: 'ja',
  formatName: (displayName) => (displayName ? `${displayName}さん` : '登山者'),
  otherLanguage: { code: 'en', label: 'English' },

  nothing: {
    headline: '現在、共有中の登山はありません',
    body: '共有が始まると、このページは自動で更新されます。表示されるはずの場合は、共有がオンになっているか、リンクが最新かをご本人に確認してください。',
  },

  badges: {
    descended: '無事に下山',
    sharingOff: '共有オフ',
    arrived: '終点に到着',
    overdue: '下山予定を超過',
    runningLate: '予定より遅れ',
    waiting: '受信待ち',
    overnight: '宿泊中',
    paused: '一時停止中',
    stale: '位置の更新なし',
    offRoute: 'ルート外',
    live: '行動中',
    reconnecting: '再接続中',
  },

  descended: {
    headline: (name) => `${name}は無事に下山しました`,
    detail: (time) => `下山時刻 ${time}`,
    title: '登山は終了しました',
    body: (time) => `このページには${time}まで表示されます。`,
  },
  sharingOff: {
    headline: (name) => `${name}は共有をオフにしました`,
    detail: (time) => `${time}にオフ`,
    title: 'これ以降の位置は表示されません',
    body: '圏外ではなく、ご本人の操作によるものです。下山したときは、このページでお知らせします。',
    late: (time) => `下山予定の${time}を過ぎています。一度電話してみてください。`,
  },
  arrived: {
    headline: 'ルートの終点に到着、下山は未確認です',
    detail: (name, time) => `${name}は${time}に到着`,
    title: '下山している可能性が高いです',
    body: '終点には着いていますが、アプリで登山の終了が操作されていません。押し忘れはよくあります。電話やメッセージで確認してください。',
  },
  overdue: {
    headline: (name) => `${name}から下山の連絡がありません`,
    detail: (time, age) => `下山予定 ${time}（${age}）`,
    title: (name) => `まず${name}に電話してください`,
    body: 'つながらず心配なときは、警察に電話して次の内容を伝えてください。',
  },
  runningLate: {
    headline: (name) => `${name}は予定より遅れています`,
    title: '位置は届いています',
    eta: (time) => `今のペースでは、${time}ごろに下山する見込みです。`,
    body: '下山が予定より遅れることはよくあります。位置が30分届かなくなったら、このページでお知らせします。',
  },
  waiting: {
    headline: '最初の位置を待っています',
    started: (name, time) => `${name}は${time}に出発`,
    planned: (name, time) => `${name}の出発予定は${time}`,
    title: '登山口は圏外のことがよくあります',
    body: '稜線や山小屋に着くまで、位置が届かないことがあります。このページは自動で更新されます。',
  },
  overnight: {
    headline: (name, place) =>
      place ? `${name}は${place}に宿泊中です` : `${name}は今日の行動を終えました`,
    title: '夜間は更新されません',
    body: '宿泊中は位置を送信しません。歩き始めると再開します。',
  },
  paused: {
    headline: (name, location) =>
      location ? `${name}は${location}で一時停止中です` : `${name}は記録を一時停止中です`,
    title: '一時停止中は位置を送信しません',
    body: '登山を再開すると、送信も再開します。圏外で再開した場合は、電波が入ってから表示されます。',
  },
  stale: {
    headline: (name, location) =>
      location ? `${name}の最後の位置は${location}です` : `${name}の位置がしばらく届いていません`,
    title: '山では圏外になるのが普通です',
    between: (name, from, to) =>
      `直前のペースなら、${name}は今ごろ${from}と${to}の間にいるはずです（推定）。`,
    reached: (name, place, time) =>
      `直前のペースなら、${name}は${time}ごろ${place}に着いているはずです（推定）。`,
    afterStay: '宿泊地を出発し、圏外を歩いていると思われます（推定）。',
    body: '圏外でも記録は続いていて、電波が入るとまとめて届きます。',
  },
  offRoute: {
    headline: (name) => `${name}は予定のルートから離れています`,
    title: '寄り道のこともよくあります',
    body: '登山道の付け替えやGPSの誤差の場合もあります。ご本人のスマートフォンにも通知していて、位置は引き続き届いています。',
  },
  live: {
    headline: (name, place) =>
      place ? `${name}は${place}へ向かっています` : `${name}は行動中です`,
  },

  notes: {
    turnedBack: (name) => `${name}は引き返しました。地図は戻りのルートです。`,
    changedRoute: (name) => `${name}はルートを変更しました。地図は変更後のルートです。`,
    newDescentTime: (from, to) => `下山予定が${from}から${to}に変更されました。`,
    offRoute: '最後の位置は予定のルートから離れています。',
    lowBattery: (percent) => `電池残量は${percent}%でした。電源が切れる可能性があります。`,
  },

  connection: {
    title: 'このページの通信が切れています',
    body: (time) =>
      `登山者ではなく、ご覧の端末とShirubeの間の通信です。${time}以降の情報は、自動で再接続したあとに表示されます。`,
  },

  position: {
    summary: (time, age) => `${time}の位置（${age}）`,
    stale: '古い位置',
    formatAge: (duration) => (duration ? `${duration}前` : 'たった今'),
    formatLocation: (relation, place) => `${place}${RELATION_SUFFIXES[relation]}`,
    formatUnnamedPoint: (elevation) => (elevation ? `標高${elevation}地点` : '経由地'),
    formatUnnamedRow: (elevation) => (elevation ? `標高${elevation}地点` : '経由地'),
  },

  statistics: {
    expectedDown: '下山見込み',
    expectedAtStop: '宿泊地 到着見込み',
    planned: '下山予定',
    started: '出発',
    plannedStart: '出発予定',
    down: '下山',
    elevation: '標高',
    battery: '電池残量',
  },

  timeline: {
    label: 'ルートと時刻',
    passed: '通過',
    expected: '到着見込み',
    overnightStop: '宿泊地',
    expectedCaption: 'この先の時刻は、直前のペースからの推定です。',
    formatLateEstimate: (time) => `休憩を含めると、${time}ごろまでかかることもあります。`,
    plannedCaption: '計画上の時刻です。',
  },

  rescue: {
    summary: '心配なときは',
    advice: (name) =>
      `まず${name}に電話してください。つながらず異変を感じるときは、警察に電話して次の内容を伝えてください。`,
    name: '名前',
    position: '最後の位置',
    noPosition: '受信していません',
    when: '日時',
    where: '場所',
    title: '山行名',
    route: 'ルート',
    started: '出発',
    plannedDescent: '下山予定',
    party: '人数',
    formatParty: (size) => `${size}人`,
    gear: '装備',
    escapeRoute: 'エスケープルート',
    notice: '登山届',
    formatNotice: (reference) => `提出済み 受付番号 ${reference}`,
    call: '110番に電話',
    callHint: '110番は日本国内の電話からつながります。',
    copy: '内容をコピー',
  },

  mapLabel: '地図',
  mapNeedsScript: '地図の表示にはJavaScriptが必要です。このページは1分ごとに再読み込みされます。',
  profileLabel: 'ルートの標高グラフ',
  copy: {
    action: 'コピー',
    done: 'コピーしました',
    failed: 'コピーできません',
    label: '緯度経度をコピー',
  },
  footer: {
    plannedDescent: (time) => `下山予定 ${time}`,
    interval: (minutes) => `圏内では${minutes}分ごとに送信`,
    timeZone: '時刻は日本時間',
  },
};
