export const peopleProblems = {
  bad_code: 'Type the 6 digits from the email.',
  wrong_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  mail_not_sent: 'The email could not be sent. Try again in a moment.',
  already_in_business: 'You already belong to a business.',
  upgrade_needed: 'This needs the Pro plan.',
};
