import type { Language } from '@dohani/domain';
import type { Mail } from '../mail/mailer.js';

export const CODE_MINUTES = 10;

export function codeMail(to: string, code: string, language: Language): Mail {
  if (language === 'hi') {
    return {
      to,
      subject: `${code} आपका दोहनी कोड है`,
      text: `दोहनी में साइन इन करने का कोड: ${code}\n\nयह ${CODE_MINUTES} मिनट तक और एक ही बार चलेगा। इसे किसी को न बताएं। अगर आपने कोड नहीं मांगा था, तो कुछ न करें।`,
    };
  }
  return {
    to,
    subject: `${code} is your Dohani code`,
    text: `Your code to sign in to Dohani: ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. Tell it to nobody. If you did not ask for it, you need do nothing.`,
  };
}
