import type { AppLanguage } from '@letterdone/core';
import { CODE_LIFETIME_MINUTES } from './sign-in-codes';

interface SignInMailTexts {
  subject: string;
  openInBrowser: string;
  openInApp: string;
  enterCode: string;
  footer: string;
}

export const SIGN_IN_MAIL_TEXTS: Record<AppLanguage, SignInMailTexts> = {
  en: {
    subject: 'Sign in to Letterdone',
    openInBrowser: 'Sign in with your browser',
    openInApp: 'Sign in with the phone app',
    enterCode: 'Or enter this code:',
    footer: `The links and the code work once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask to sign in, you can ignore this email.`,
  },
  es: {
    subject: 'Inicia sesión en Letterdone',
    openInBrowser: 'Iniciar sesión en el navegador',
    openInApp: 'Iniciar sesión en la app del móvil',
    enterCode: 'O introduce este código:',
    footer: `Los enlaces y el código sirven una sola vez, durante ${CODE_LIFETIME_MINUTES} minutos. Si no has pedido iniciar sesión, puedes ignorar este correo.`,
  },
  fr: {
    subject: 'Connectez-vous à Letterdone',
    openInBrowser: 'Se connecter dans le navigateur',
    openInApp: 'Se connecter dans l’app mobile',
    enterCode: 'Ou saisissez ce code :',
    footer: `Les liens et le code sont valables une seule fois, pendant ${CODE_LIFETIME_MINUTES} minutes. Si vous n’avez pas demandé à vous connecter, ignorez cet e-mail.`,
  },
  de: {
    subject: 'Bei Letterdone anmelden',
    openInBrowser: 'Im Browser anmelden',
    openInApp: 'In der Handy-App anmelden',
    enterCode: 'Oder gib diesen Code ein:',
    footer: `Die Links und der Code gelten einmal und für ${CODE_LIFETIME_MINUTES} Minuten. Wenn du keine Anmeldung angefordert hast, kannst du diese E-Mail ignorieren.`,
  },
  ja: {
    subject: 'Letterdone にサインイン',
    openInBrowser: 'ブラウザでサインイン',
    openInApp: 'スマートフォンのアプリでサインイン',
    enterCode: 'または、次のコードを入力してください。',
    footer: `リンクとコードは ${CODE_LIFETIME_MINUTES} 分間、1 回だけ使えます。お心当たりがない場合は、このメールを無視してください。`,
  },
};
