import type { sharing as english } from '../en/sharing';

export const sharing: typeof english = {
  title: '現在地の共有',
  switchLabel: '登山中に共有する',
  switchHint: '送信するのは登山中だけです',
  intervalLabel: '送信間隔',
  intervalOption: '{{intervalMin}}分',
  signedOut: {
    title: '家族に見守ってもらう',
    message:
      'リンクをブラウザで開くだけで、現在地と下山予定時刻がわかります。ログインするとリンクを作れます。',
  },
  consent: {
    title: '現在地を共有しますか？',
    message:
      'これまでにリンクを受け取った人は全員、登山の開始（登山届を出した計画は開始予定時刻）から下山の24時間後まで、現在地・ルート・到着予想を見られます。見せたくない人がいる場合は、リンクをリセットしてください。',
    confirm: '共有をオンにする',
  },
  link: {
    section: '見守りリンク',
    copy: 'リンクをコピー',
    copied: 'リンクをコピーしました',
    preview: 'プレビュー',
    hint: 'リンクを知っている人は誰でも、アカウントなしで見られます。下山の24時間後に表示されなくなります。',
  },
  reset: {
    action: 'リンクをリセット',
    hint: '今のリンクは使えなくなります',
    title: 'リンクのリセット',
    message:
      '今のリンクは、見ている最中の人も含めてすぐに使えなくなります。見守ってほしい人に新しいリンクを送ってください。',
    done: 'リセットしました。新しいリンクをコピーしてください。',
  },
  status: {
    section: '現在の状況',
    off: '共有はオフです',
    offHint: '見守りリンクに現在地は送られません',
    offUnsent: '電波が入ると、リンク先にもオフと表示されます',
    idle: '次の登山で共有します',
    idleHint: '最初に測位できた時点から始まります',
    notSent: 'まだ送信していません',
    notSentHint: '測位でき次第、送信します',
    sent: '最終送信 {{time}}',
    sentHint: '家族に見えている位置：{{age}}',
    pausedHint: '一時停止中は送信しません',
    waiting_one: '送信待ち {{count}}件',
    waiting_other: '送信待ち {{count}}件',
    waitingHint: '電波が入ると自動で送信します',
    expiredHint: 'もう一度ログインすると送信します',
    failed: '現在地を送信できませんでした',
    otherAccount: 'この登山は別のアカウントのものなので、共有されません',
  },
  chip: {
    on: '共有中',
    sent: '{{time}} 送信',
    waiting: '送信待ち {{count}}',
    failed: '未送信',
  },
  action: {
    start: '共有',
    on: '共有中',
    stop: '共有をやめる',
  },
};
