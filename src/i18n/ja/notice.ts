import type { notice as english } from '../en/notice';

export const notice: typeof english = {
  file: '登山届を提出',
  print: '登山届を印刷',
  retry: '再試行',
  sendUpdate: '変更を送信',
  reference: '受付番号 {{reference}}',
  check: { title: '登山届：{{status}}', file: '提出', send: '送信', view: '確認' },
  badges: {
    draft: '未提出',
    filingQueued: '送信待ち',
    unconfirmed: '受理未確認',
    failed: '提出失敗',
    filed: '提出済み',
    outOfDate: '提出後に変更あり',
    updateQueued: '変更の送信待ち',
    descentQueued: '下山報告の送信待ち',
    descended: '下山済み',
  },
  statuses: {
    draft: 'この計画は救助機関に伝わっていません。',
    filingQueued: 'まだ提出されていません。送信できしだい提出します。',
    unconfirmed:
      '送信しましたが応答がなく、受理されている可能性があります。登山前なら再試行し、下山済みなら下山を報告してください。',
    failed: '提出されていません。',
    filed: '救助機関がこの計画を確認できます。登山を終了すると下山報告を送ります。',
    outOfDate: '提出した内容が古くなっています。救助機関には変更前の計画が見えています。',
    updateQueued: '提出済みです。変更は電波が届きしだい送信します。',
    descentQueued: '下山報告は電波が届きしだい送信します。',
    descended: '下山を報告しました。同じルートで登山届を出すときは、計画を複製してください。',
  },
  failures: {
    refused: '登山届が受理されませんでした：{{reason}}',
    updateRefused: '変更が受理されませんでした：{{reason}}',
    incomplete:
      '計画に不足があるか、アカウントの連携が解除されています。再試行すると確認できます。',
    unavailable:
      '登山届システムが応答しないため、再送を続けています。印刷して登山口のポストに出すこともできます。',
    notConfigured: 'オンライン提出は利用できません。印刷して登山口のポストに出してください。',
    signedOut: '送信待ちです。送信するには、もう一度ログインしてください。',
  },
  requirements: {
    title: 'まだ提出できません',
    message: '登山届には次の項目が必要です。タップすると修正できます。',
    descentChanged: '下山予定を{{time}}にしました',
    routePoint: { title: 'ルートがありません', fix: '1地点以上を追加する' },
    startBeforeDescent: {
      title: '下山予定が入山より後になっていません',
      fix: 'コースタイムから設定し直す',
    },
    futureDescent: { title: '下山予定時刻を過ぎています', fix: '計画を明日に変更する' },
    member: { title: 'メンバーがいません', fix: 'リーダーを含め1人以上を追加する' },
    linkedAccount: {
      title: '登山届アカウントが未連携です',
      fix: '一度連携すれば、どの計画でも使えます',
    },
  },
  descent: {
    due: '下山報告がまだです',
    report: '下山を報告',
    confirm: '無事を報告する',
    confirmTitle: '下山を報告しますか？',
    confirmMessage:
      '登山届を終了し、緊急連絡先に無事を知らせます。下山したとき、または登山を中止したときだけ報告してください。',
    waitingTitle: '下山報告は送信待ちです',
    waitingMessage: '電波のある場所でアプリを開いてください。',
    failedTitle: '下山報告が未送信です',
    signedOutMessage: '登山届を提出したアカウントでログインしてください。',
    failedMessage: '届くまで再送を続けます。',
    lateMessage: 'ご家族に直接、無事を伝えてください。下山遅れの通知が届くおそれがあります。',
  },
  openClimb: {
    title: '別の端末で登山中のままです',
    confirm: '登山を終了',
    startedAt: '{{time}}に開始',
    finish: 'その登山を終了',
    confirmTitle: 'その登山を終了しますか？',
    confirmMessage:
      '下山している場合だけ終了してください。見守りページに終了と表示され、提出済みの登山届には下山報告を送ります。',
    finished: '登山を終了しました',
  },
  account: {
    title: '登山届アカウント',
    intro:
      '全国の登山届システムのアカウントを連携すると、計画をオンラインで提出できます。提携している都道府県では、紙の登山届の代わりになります。',
    email: 'メールアドレス',
    password: 'パスワード',
    passwordHint: 'パスワードは連携のために一度だけ送信され、保存されません。',
    emailError: '連携するアカウントのメールアドレスを入力してください',
    passwordError: '連携するアカウントのパスワードを入力してください',
    refused: 'メールアドレスかパスワードが正しくありません。',
    offline: '連携には電波が必要です。登山届は計画の画面から印刷できます。',
    link: 'アカウントを連携',
    linked: 'アカウント連携済み',
    linkedMessage: 'どの計画からでも提出できます。登山を終了すると下山報告を送ります。',
    unlink: '連携を解除',
    unlinkTitle: '連携を解除しますか？',
    unlinkMessage:
      'もう一度連携するまで、登山届の提出と変更はできません。提出済みの登山届はそのまま残り、下山報告も送信されます。',
    unlinkConfirm: '解除',
    unlinked: '連携を解除しました',
    signedOutTitle: 'オンライン提出にはログインが必要です',
    signedOutMessage:
      'ログイン後に登山届アカウントを連携してください。連携はどの端末でも使えます。',
  },
};
