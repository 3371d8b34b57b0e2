import { formatRupees, type Business, type Language, type PartyDue } from '@dohani/domain';

export function reminderText(
  { kind, name, due }: PartyDue,
  business: Business,
  language: Language,
): string {
  const amount = formatRupees(due);
  if (kind === 'supplier') {
    return language === 'hi'
      ? `${name} जी, ${business.name} की ओर से आपके ${amount} देने बाकी हैं।`
      : `Dear ${name}, ${business.name} has ${amount} still to pay you.`;
  }
  const upi = business.upiId ? ` UPI: ${business.upiId}` : '';
  return language === 'hi'
    ? `${name} जी, ${business.name} में आपका ${amount} बकाया है। कृपया भुगतान करें।${upi}`
    : `Dear ${name}, ${amount} is due to ${business.name}. Please pay soon.${upi}`;
}
