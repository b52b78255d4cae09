import type { Language } from '@cardfold/core/text';

interface Wording {
  signIn: {
    subject: (code: string) => string;
    heading: string;
    intro: string;
    validity: string;
    unasked: string;
  };
  invitation: {
    subject: string;
    heading: string;
    intro: (inviter: string, budget: string) => string;
    editor: string;
    viewer: string;
    open: string;
    howToJoin: (email: string) => string;
    unasked: string;
  };
}

export const WORDING: Record<Language, Wording> = {
  en: {
    signIn: {
      subject: (code) => `${code} is your Cardfold code`,
      heading: 'Your sign-in code',
      intro: 'Enter this code in Cardfold to sign in.',
      validity: 'It works once and lasts ten minutes. Never share it with anyone.',
      unasked: 'If you didn’t ask for a code, you can ignore this e-mail. Nobody can sign in without it.',
    },
    invitation: {
      subject: 'You’re invited to a shared budget on Cardfold',
      heading: 'Follow a budget together',
      intro: (inviter, budget) => `${inviter} has invited you to the shared budget “${budget}”.`,
      editor: 'You can see its accounts, and add and edit their transactions.',
      viewer: 'You can see its accounts and their transactions.',
      open: 'Open Cardfold',
      howToJoin: (email) => `Sign in as ${email}. Your own accounts stay private unless you share them.`,
      unasked: 'If you don’t know this person, ignore this e-mail. You can leave a budget at any time.',
    },
  },
  de: {
    signIn: {
      subject: (code) => `${code} ist dein Cardfold-Code`,
      heading: 'Dein Anmeldecode',
      intro: 'Gib diesen Code in Cardfold ein, um dich anzumelden.',
      validity: 'Er gilt einmal und zehn Minuten lang. Gib ihn niemals weiter.',
      unasked:
        'Du hast keinen Code angefordert? Dann ignoriere diese E-Mail. Ohne ihn kann sich niemand anmelden.',
    },
    invitation: {
      subject: 'Einladung zu einem gemeinsamen Budget in Cardfold',
      heading: 'Gemeinsam den Überblick behalten',
      intro: (inviter, budget) => `${inviter} hat dich zum gemeinsamen Budget „${budget}“ eingeladen.`,
      editor: 'Du kannst die Konten sehen sowie Buchungen hinzufügen und bearbeiten.',
      viewer: 'Du kannst die Konten und ihre Buchungen sehen.',
      open: 'Cardfold öffnen',
      howToJoin: (email) =>
        `Melde dich mit ${email} an. Deine eigenen Konten bleiben privat, solange du sie nicht teilst.`,
      unasked:
        'Du kennst diese Person nicht? Dann ignoriere diese E-Mail. Du kannst ein Budget jederzeit verlassen.',
    },
  },
  fr: {
    signIn: {
      subject: (code) => `${code} est votre code Cardfold`,
      heading: 'Votre code de connexion',
      intro: 'Saisissez ce code dans Cardfold pour vous connecter.',
      validity: 'Il est à usage unique et valable dix minutes. Ne le communiquez à personne.',
      unasked:
        'Si vous n’avez pas demandé de code, ignorez cet e-mail. Personne ne peut se connecter sans ce code.',
    },
    invitation: {
      subject: 'Invitation à un budget partagé sur Cardfold',
      heading: 'Suivez un budget ensemble',
      intro: (inviter, budget) =>
        `${inviter} vous invite à rejoindre le budget partagé «\u00a0${budget}\u00a0».`,
      editor: 'Vous pouvez consulter ses comptes, et y ajouter ou modifier des opérations.',
      viewer: 'Vous pouvez consulter ses comptes et leurs opérations.',
      open: 'Ouvrir Cardfold',
      howToJoin: (email) =>
        `Connectez-vous avec ${email}. Vos propres comptes restent privés tant que vous ne les partagez pas.`,
      unasked:
        'Si vous ne connaissez pas cette personne, ignorez cet e-mail. Vous pouvez quitter un budget à tout moment.',
    },
  },
  tr: {
    signIn: {
      subject: (code) => `Cardfold kodunuz: ${code}`,
      heading: 'Giriş kodunuz',
      intro: 'Giriş yapmak için bu kodu Cardfold’a girin.',
      validity: 'Kod tek kullanımlıktır ve on dakika geçerlidir. Kimseyle paylaşmayın.',
      unasked: 'Kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz. Kod olmadan kimse giriş yapamaz.',
    },
    invitation: {
      subject: 'Cardfold’da ortak bir bütçeye davet edildiniz',
      heading: 'Bütçeyi birlikte takip edin',
      intro: (inviter, budget) => `${inviter} sizi “${budget}” adlı ortak bütçeye davet etti.`,
      editor: 'Bütçedeki hesapları görebilir, işlem ekleyebilir ve düzenleyebilirsiniz.',
      viewer: 'Bütçedeki hesapları ve işlemlerini görebilirsiniz.',
      open: 'Cardfold’u aç',
      howToJoin: (email) =>
        `${email} adresiyle giriş yapın. Kendi hesaplarınız, siz paylaşmadıkça gizli kalır.`,
      unasked:
        'Bu kişiyi tanımıyorsanız bu e-postayı yok sayın. Bütçeden istediğiniz zaman ayrılabilirsiniz.',
    },
  },
  ru: {
    signIn: {
      subject: (code) => `${code} — ваш код Cardfold`,
      heading: 'Ваш код для входа',
      intro: 'Введите этот код в Cardfold, чтобы войти.',
      validity: 'Код одноразовый и действует десять минут. Никому его не сообщайте.',
      unasked: 'Если вы не запрашивали код, не обращайте внимания на это письмо. Без кода войти невозможно.',
    },
    invitation: {
      subject: 'Приглашение в общий бюджет в Cardfold',
      heading: 'Ведите бюджет вместе',
      intro: (inviter, budget) => `${inviter} приглашает вас в общий бюджет «${budget}».`,
      editor: 'Вы сможете видеть его счета, добавлять и изменять операции.',
      viewer: 'Вы сможете видеть его счета и операции по ним.',
      open: 'Открыть Cardfold',
      howToJoin: (email) =>
        `Войдите с адресом ${email}. Ваши счета останутся личными, пока вы ими не поделитесь.`,
      unasked:
        'Если вы не знаете этого человека, не обращайте внимания на письмо. Из бюджета можно выйти в любой момент.',
    },
  },
};
