export const milkmen = {
  search: ['Name, code or phone', 'नाम, कोड या फोन'],
  add: ['Add milkman', 'किसान जोड़ें'],
  edit: ['Edit milkman', 'किसान की जानकारी बदलें'],
  empty: ['Add your first milkman', 'अपना पहला किसान जोड़ें'],
  emptyHint: [
    'Each milkman gets a code. Type that code at the counter to record their milk.',
    'हर किसान को एक कोड मिलता है। दूध लेते समय वही कोड लिखें।',
  ],
  noMatch: ['No milkman matches', 'ऐसा कोई किसान नहीं मिला'],
  codePending: ['Code pending', 'कोड मिलना बाकी'],
  codeIsAutomatic: ['The next free code is given automatically.', 'अगला कोड अपने आप मिल जाएगा।'],
  hasCode: ['Code {{code}}', 'कोड {{code}}'],
  unknown: ['Unknown milkman', 'अनजान किसान'],
  address: ['Address', 'पता'],
  active: ['Active', 'चालू'],
  activeHint: [
    'Turn off for someone who no longer brings milk. Their earlier milk is still billed.',
    'जो अब दूध नहीं लाते, उनके लिए बंद करें। पुराने दूध का बिल फिर भी बनेगा।',
  ],
} as const;
