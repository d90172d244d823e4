import type { Language } from '../../../web/common/language';
import type { Mail } from '../../providers/mail/mailProvider';

/** The code leads the subject, so that it can be read from the phone's notification. */
export function composeCodeMail(
  code: string,
  lifetimeMin: number,
  language: Language,
): Omit<Mail, 'to'> {
  if (language === 'ja') {
    return {
      subject: `${code} はShirubeの確認コードです`,
      text: [
        'Shirubeアプリに次の確認コードを入力してください。',
        code,
        `このコードは${lifetimeMin}分間、1回だけ使えます。ほかの人には教えないでください。`,
        'お心当たりがない場合は、このメールを破棄してください。コードがなければログインはできません。',
      ].join('\n\n'),
    };
  }
  return {
    subject: `${code} is your Shirube sign-in code`,
    text: [
      'Enter this code in the Shirube app:',
      code,
      `It works once, for ${lifetimeMin} minutes. Don't give it to anyone.`,
      "If you didn't ask for it, you can ignore this message. Nobody can sign in without the code.",
    ].join('\n\n'),
  };
}
