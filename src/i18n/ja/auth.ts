import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  skip: 'ログインせずに地図を使う',
  notNow: 'あとで',
  email: {
    title: 'ログイン',
    message: 'ログインすると、登山届の提出、現在地の共有、記録のバックアップができます。',
    label: 'メールアドレス',
    placeholder: 'you@example.com',
    invalid: 'you@example.com の形式で入力してください。',
    submit: '確認コードを送る',
    apple: 'Appleでサインイン',
  },
  code: {
    title: 'コードを入力',
    message: '{{email}} に6桁のコードを送りました。有効期限は10分です。',
    label: '6桁のコード',
    submit: 'ログイン',
    resend: 'コードを再送する',
    resendLater: 'コードを再送する（{{remainingTime}}）',
    resent: '新しいコードを送りました',
    changeEmail: '別のアドレスを使う',
  },
  name: {
    title: '表示名を決めましょう',
    message: '見守りページと、公開した記録に表示されます。',
    label: '表示名',
    required: '名前を入力してください。',
    tooLong: '{{maxLength}}文字以内で入力してください。',
    submit: '次へ',
  },
  errors: {
    code_invalid: 'コードが違います。最新のメールを確認して、もう一度入力してください。',
    code_expired: 'コードの有効期限が切れました。再送してください。',
    code_attempts_exceeded: '入力回数の上限に達しました。コードを再送してください。',
    apple_credential_invalid:
      'Appleでの確認ができませんでした。もう一度試すか、メールでログインしてください。',
  },
  expired: {
    title: '再ログインが必要です',
    message: '現在地の共有と送信が止まっています。データは残っています。',
  },
};
