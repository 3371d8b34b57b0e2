export const tabs = {
  Collect: ['Collect', 'संग्रह'],
  Milkmen: ['Milkmen', 'किसान'],
  Bills: ['Bills', 'बिल'],
  Sales: ['Sales', 'बिक्री'],
  More: ['More', 'अन्य'],
} as const;

export const settings = {
  business: ['Business', 'डेयरी'],
  device: ['This device', 'यह डिवाइस'],
  language: ['Language', 'भाषा'],
  theme: ['Theme', 'थीम'],
  themes: { light: ['Light', 'लाइट'], dark: ['Dark', 'डार्क'], system: ['System', 'फोन जैसी'] },
  signOut: ['Sign out', 'साइन आउट'],
  signOutTitle: ['Sign out?', 'साइन आउट करें?'],
  signOutMessage: [
    'You will need the network to sign in again.',
    'दोबारा साइन इन करने के लिए नेटवर्क चाहिए होगा।',
  ],
  unsent_one: [
    '{{count}} change is not sent yet. It stays on this device, and is sent when you sign in here again.',
    '{{count}} बदलाव भेजना बाकी है। वह इसी डिवाइस पर रहेगा और आपके दोबारा साइन इन करने पर जाएगा।',
  ],
  unsent_other: [
    '{{count}} changes are not sent yet. They stay on this device, and are sent when you sign in here again.',
    '{{count}} बदलाव भेजना बाकी है। वे इसी डिवाइस पर रहेंगे और आपके दोबारा साइन इन करने पर जाएंगे।',
  ],
} as const;

export const profile = {
  title: ['Business profile', 'डेयरी की जानकारी'],
  name: ['Business name', 'डेयरी का नाम'],
  state: ['State', 'राज्य'],
  upiId: ['UPI id', 'UPI आईडी'],
  logo: ['Logo', 'लोगो'],
  pickLogo: ['Choose logo', 'लोगो चुनें'],
  removeLogo: ['Remove logo', 'लोगो हटाएं'],
  removeLogoMessage: [
    'Bills and invoices will print without it.',
    'बिल और इनवॉइस बिना लोगो के छपेंगे।',
  ],
} as const;

export const passkeys = {
  title: ['Passkeys', 'पासकी'],
  add: ['Add passkey', 'पासकी जोड़ें'],
  empty: ['Sign in without a code', 'बिना कोड के साइन इन करें'],
  emptyHint: [
    "A passkey uses this device's fingerprint, face or screen lock.",
    'पासकी इस डिवाइस के फिंगरप्रिंट, चेहरे या स्क्रीन लॉक से चलती है।',
  ],
  added: ['Added {{time}}', '{{time}} को जोड़ी'],
  used: ['Last used {{time}}', 'आखिरी इस्तेमाल {{time}}'],
  unused: ['Not used yet', 'अभी इस्तेमाल नहीं हुई'],
  remove: ['Remove passkey', 'पासकी हटाएं'],
  removeMessage: ['This passkey will no longer sign you in.', 'इस पासकी से अब साइन इन नहीं होगा।'],
} as const;

export const team = {
  title: ['Team', 'टीम'],
  invite: ['Invite someone', 'न्योता दें'],
  send: ['Invite', 'न्योता सेव करें'],
  inviteHint: [
    'They see the invitation when they sign in with this address.',
    'इस पते से साइन इन करने पर उन्हें न्योता दिखेगा।',
  ],
  invited: ['Invited', 'न्योता दिया'],
  role: ['Role', 'रोल'],
  roles: {
    owner: ['Owner', 'मालिक'],
    collector: ['Collector', 'संग्रहकर्ता'],
    accountant: ['Accountant', 'मुनीम'],
    sales: ['Sales', 'बिक्री स्टाफ'],
  },
  roleHints: {
    owner: ['Can do everything', 'सब कुछ कर सकते हैं'],
    collector: ['Collects milk and adds milkmen', 'दूध लेते हैं और किसान जोड़ते हैं'],
    accountant: ['Bills, payments, accounts and reports', 'बिल, भुगतान, हिसाब और रिपोर्ट'],
    sales: ['Sales, customers and stock', 'बिक्री, ग्राहक और स्टॉक'],
  },
  changeRole: ['Change role', 'रोल बदलें'],
  removeAction: ['Remove', 'हटाएं'],
  remove: ['Remove from the team', 'टीम से हटाएं'],
  removeMessage: [
    '{{name}} loses access at once, and can no longer send what is waiting on their phone. {{lastSync}}.',
    '{{name}} की पहुंच तुरंत बंद होगी, और उनके फोन में रुकी एंट्री नहीं आ पाएंगी। {{lastSync}}।',
  ],
} as const;

export const plan = {
  title: ['Plan', 'प्लान'],
  names: { basic: ['Basic', 'बेसिक'], pro: ['Pro', 'प्रो'] },
  current: ['Your plan', 'आपका प्लान'],
  everything: ['Collection, bills, sales and reports', 'संग्रह, बिल, बिक्री और रिपोर्ट'],
  users_one: ['{{count}} user', '{{count}} व्यक्ति'],
  users_other: ['Up to {{count}} users', '{{count}} लोगों तक'],
  sms: ['SMS due reminders', 'बकाया के SMS'],
  noSms: ['No SMS', 'SMS नहीं'],
  change: ['Change to {{plan}}', '{{plan}} पर जाएं'],
  upgradeForTeam: [
    'Basic allows one user. Upgrade to Pro to add your team.',
    'बेसिक में एक ही व्यक्ति होता है। टीम जोड़ने के लिए प्रो लें।',
  ],
} as const;
