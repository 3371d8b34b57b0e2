export const signIn = {
  tagline: ['Every litre, every paisa', 'हर लीटर, हर पैसे का हिसाब'],
  languageName: ['English', 'हिंदी'],
  chooseLanguage: ['Choose your language', 'अपनी भाषा चुनें'],
  title: ['Sign in', 'साइन इन करें'],
  emailHint: [
    'We will email you a code. New here? The same code starts your account.',
    'हम ईमेल पर कोड भेजेंगे। नए हैं? इसी कोड से खाता बन जाएगा।',
  ],
  sendCode: ['Send code', 'कोड भेजें'],
  withPasskey: ['Sign in with a passkey', 'पासकी से साइन इन करें'],
  code: ['6-digit code', '6 अंकों का कोड'],
  codeHint: [
    'Sent to {{email}}. It works for 10 minutes.',
    '{{email}} पर भेजा गया। यह 10 मिनट तक चलेगा।',
  ],
  startAgain: ['Change email or resend', 'ईमेल बदलें या फिर भेजें'],
  createTitle: ['Create your business', 'अपनी डेयरी बनाएं'],
  create: ['Create business', 'डेयरी बनाएं'],
  invited: [
    '{{business}} invited you as {{role}}.',
    '{{business}} ने आपको {{role}} के रूप में बुलाया है।',
  ],
  join: ['Join {{business}}', '{{business}} से जुड़ें'],
  joinHint: [
    'Joining a dairy? Ask its owner to invite {{email}}.',
    'किसी डेयरी से जुड़ना है? उसके मालिक से {{email}} को न्योता भेजने को कहें।',
  ],
  stranded: [
    'Not sent: {{total}}. They are safe on this phone. To send them, ask the owner to invite you again.',
    '{{total}} बदलाव भेजना बाकी है। वे इस फोन में सुरक्षित हैं। भेजने के लिए मालिक से दोबारा न्योता मांगें।',
  ],
  checkInvitations: ['Check for invitations', 'न्योते देखें'],
} as const;

export const lock = {
  title: ['App lock', 'ऐप लॉक'],
  hint: [
    'Dohani asks for your PIN when it opens, and after a minute away.',
    'दोहनी खुलने पर, और एक मिनट बाहर रहने के बाद, आपका पिन पूछती है।',
  ],
  isOff: ['App lock is off', 'ऐप लॉक बंद है'],
  isOn: ['App lock is on', 'ऐप लॉक चालू है'],
  set: ['Set a PIN', 'पिन लगाएं'],
  change: ['Change PIN', 'पिन बदलें'],
  remove: ['Remove PIN', 'पिन हटाएं'],
  enter: ['Enter your PIN', 'अपना पिन डालें'],
  enterNew: ['Choose a 4-digit PIN', '4 अंकों का पिन चुनें'],
  enterAgain: ['Enter the new PIN again', 'नया पिन दोबारा डालें'],
  mismatch: ['The two PINs differ. Choose again.', 'दोनों पिन अलग हैं। फिर से चुनें।'],
  wrong_one: [
    'Wrong PIN. One more wrong try signs you out.',
    'पिन गलत है। एक और गलती पर साइन आउट हो जाएगा।',
  ],
  wrong_other: ['Wrong PIN. {{count}} tries left.', 'पिन गलत है। {{count}} मौके बाकी।'],
  biometrics: ['Use fingerprint or face', 'फिंगरप्रिंट या चेहरे से खोलें'],
  prompt: ['Unlock Dohani', 'दोहनी खोलें'],
  usePin: ['Use PIN', 'पिन डालें'],
} as const;
