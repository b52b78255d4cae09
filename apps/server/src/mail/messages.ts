import type { Invitation } from '@cardfold/core/protocol';
import type { Language } from '@cardfold/core/text';
import { asHtml, asText, type Letter } from './layout.ts';
import type { Mail } from './mailer.ts';
import { WORDING } from './wording.ts';

interface Recipient {
  to: string;
  language: Language;
}

interface InvitationDetails extends Recipient {
  inviter: string;
  budgetName: string;
  role: Invitation['role'];
  publicUrl: string;
}

const mailOf = (to: string, subject: string, letter: Letter): Mail => ({
  to,
  subject,
  text: asText(letter),
  html: asHtml(letter),
});

export function signInMail({ to, language, code }: Recipient & { code: string }): Mail {
  const words = WORDING[language].signIn;
  return mailOf(to, words.subject(code), {
    language,
    heading: words.heading,
    intro: words.intro,
    action: { code },
    detail: words.validity,
    footnote: words.unasked,
  });
}

/** The subject holds nothing that the inviter wrote, so nobody can make it pass for another message. */
export function invitationMail({
  to,
  language,
  inviter,
  budgetName,
  role,
  publicUrl,
}: InvitationDetails): Mail {
  const words = WORDING[language].invitation;
  return mailOf(to, words.subject, {
    language,
    heading: words.heading,
    intro: `${words.intro(inviter, budgetName.replace(/\s+/g, ' '))} ${words[role]}`,
    action: { label: words.open, url: publicUrl },
    detail: words.howToJoin(to),
    footnote: words.unasked,
  });
}
