export const charts = {
  title: ['Rate charts', 'रेट चार्ट'],
  empty: ['Add your first rate chart', 'अपना पहला रेट चार्ट जोड़ें'],
  emptyHint: [
    "Import the union's CSV file, or make a chart here.",
    'संघ की CSV फाइल इंपोर्ट करें, या यहीं चार्ट बनाएं।',
  ],
  new: ['New chart', 'नया चार्ट'],
  import: ['Import CSV', 'CSV इंपोर्ट'],
  inForceNow: ['In force now', 'अभी लागू'],
  noChart: ['No chart', 'कोई चार्ट नहीं'],
  allCharts: ['All charts', 'सभी चार्ट'],
  standing: {
    inForce: ['In force', 'लागू'],
    later: ['Starts later', 'आगे लागू'],
    earlier: ['Earlier', 'पुराना'],
    unused: ['Not in use', 'लागू नहीं'],
  },
  modes: {
    fat_snf: ['FAT/SNF', 'फैट/SNF'],
    fat_clr: ['FAT/CLR', 'फैट/CLR'],
    formula: ['Formula', 'फॉर्मूला'],
  },
  mode: ['Mode', 'तरीका'],
  from: ['from {{shift}}', '{{shift}} से'],
  name: ['Chart name', 'चार्ट का नाम'],
  use: ['Use as the default', 'डिफॉल्ट कब से'],
  uses: {
    from: ['From a shift', 'एक शिफ्ट से'],
    always: ['From the start', 'शुरू से'],
    never: ['Not now', 'अभी नहीं'],
  },
  start: ['Starts on', 'लागू होने की तारीख'],
  betweenSteps: ['When a reading is between steps', 'जब रीडिंग दो स्टेप के बीच हो'],
  rules: {
    exact: ['No rate', 'रेट नहीं'],
    lower: ['Lower step', 'नीचे वाला'],
    nearest: ['Nearest step', 'पास वाला'],
  },
  editRates: ['Edit rates', 'रेट बदलें'],
  details: ['Chart details', 'चार्ट की जानकारी'],
  rename: ['Rename or change start', 'नाम या शुरुआत बदलें'],
  makeDefault: ['Make default', 'डिफॉल्ट बनाएं'],
  copy: ['Copy', 'कॉपी बनाएं'],
  copyName: ['{{name}} copy', '{{name}} कॉपी'],
  deleteMessage: [
    'Saved entries keep their rates. “{{name}}” will price no more milk.',
    'सेव हुई एंट्री के रेट वही रहेंगे। “{{name}}” से अब रेट नहीं लगेगा।',
  ],
  noRate: ['no rate', 'रेट नहीं'],
  rateRange: ['{{min}} to {{max}}', '{{min}} से {{max}}'],
  baseRate: ['Base rate', 'बेस रेट'],
  fatFactor: ['FAT factor', 'फैट फैक्टर'],
  snfFactor: ['SNF factor', 'SNF फैक्टर'],
  formulaHint: [
    'Rate = base rate + FAT factor × FAT + SNF factor × SNF',
    'रेट = बेस रेट + फैट फैक्टर × फैट + SNF फैक्टर × SNF',
  ],
  samples: ['Sample rates', 'नमूने के रेट'],
  lookup: {
    title: ['Rate lookup', 'रेट देखें'],
    short: ['Lookup', 'रेट देखें'],
    prompt: ['Type FAT and {{reading}} to see the rate.', 'रेट देखने के लिए फैट और {{reading}} लिखें।'],
    perLitre: ['per litre', 'प्रति लीटर'],
  },
  whyNoRate: {
    no_chart: ['No rate chart applies to {{type}} milk.', '{{type}} के दूध का कोई रेट चार्ट लागू नहीं।'],
    outside_chart: ['“{{chart}}” does not reach {{cell}}.', '“{{chart}}” में {{cell}} का रेट नहीं है।'],
    between_steps: [
      '{{cell}} is between the steps of “{{chart}}”.',
      '{{cell}} “{{chart}}” के दो स्टेप के बीच है।',
    ],
    empty_cell: ['“{{chart}}” has no rate at {{cell}}.', '“{{chart}}” में {{cell}} का खाना खाली है।'],
    formula_out_of_range: [
      '“{{chart}}” gives no usable rate at {{cell}}.',
      '“{{chart}}” से {{cell}} पर सही रेट नहीं बनता।',
    ],
  },
} as const;

export const chartEditor = {
  from: ['{{axis}} from', '{{axis}} कहां से'],
  to: ['{{axis}} to', '{{axis}} कहां तक'],
  step: ['{{axis}} step', '{{axis}} स्टेप'],
  fillHint: [
    'To fill the grid, give the first cell and what each step adds. Leave these blank to start empty.',
    'ग्रिड भरने के लिए पहला रेट और हर स्टेप की बढ़त लिखें। खाली ग्रिड चाहिए तो इन्हें छोड़ दें।',
  ],
  firstRate: ['First rate', 'पहला रेट'],
  perRow: ['Per row', 'हर लाइन पर'],
  perColumn: ['Per column', 'हर कॉलम पर'],
  tapHint: ['Tap a cell to change its rate.', 'रेट बदलने के लिए खाना दबाएं।'],
  undo: ['Undo', 'पहले जैसा'],
  raise: ['Raise all rates', 'सभी रेट बढ़ाएं'],
  lower: ['Lower all rates', 'सभी रेट घटाएं'],
  byAmount: ['Rupees per litre', 'रुपये प्रति लीटर'],
  addRow: ['Add a FAT row', 'फैट की लाइन जोड़ें'],
  addColumn: ['Add a column', 'कॉलम जोड़ें'],
  removeRow: ['Remove a FAT row', 'फैट की लाइन हटाएं'],
  removeColumn: ['Remove a column', 'कॉलम हटाएं'],
} as const;

export const chartImport = {
  title: ['Import a rate chart', 'रेट चार्ट इंपोर्ट करें'],
  prompt: ['Choose the CSV file', 'CSV फाइल चुनें'],
  promptHint: [
    'A grid of FAT against SNF or CLR, or a list of FAT, SNF and rate. You see it before anything changes.',
    'फैट और SNF या CLR की ग्रिड, या फैट, SNF और रेट की सूची। कुछ बदलने से पहले आप उसे देख पाएंगे।',
  ],
  choose: ['Choose file', 'फाइल चुनें'],
  chooseAnother: ['Choose another file', 'दूसरी फाइल चुनें'],
  refused: ['This file was not imported', 'यह फाइल इंपोर्ट नहीं हुई'],
  whichMilk: ['Which milk should be imported?', 'किस दूध के रेट लेने हैं?'],
  whichMilkHint: [
    'This file has rates for more than one. Import it again for the other.',
    'इस फाइल में एक से ज़्यादा दूध के रेट हैं। दूसरे के लिए इसे फिर इंपोर्ट करें।',
  ],
  unnamedMilk: ['Rates without a milk type', 'बिना प्रकार वाले रेट'],
  whichIsFat: ['Which values are the FAT?', 'इनमें फैट कौन सा है?'],
  whichIsFatHint: [
    'The file does not say, and either could be.',
    'फाइल में लिखा नहीं है, और दोनों हो सकते हैं।',
  ],
  places: {
    first: ['{{range}}, in the first column', '{{range}}, पहले कॉलम में'],
    second: ['{{range}}, the other values', '{{range}}, दूसरे वाले अंक'],
  },
  check: ['Check the chart', 'चार्ट जांचें'],
  rates_one: ['{{count}} rate', '{{count}} रेट'],
  rates_other: ['{{count}} rates', '{{count}} रेट'],
  doubt: [
    'Line {{line}}: {{doubt}} Tap to correct it.',
    'लाइन {{line}}: {{doubt}} सुधारने के लिए दबाएं।',
  ],
  moreDoubts: ['{{total}} more are marked in the grid.', 'ग्रिड में {{total}} और पर निशान है।'],
  import_one: ['Import {{count}} rate', '{{count}} रेट इंपोर्ट करें'],
  import_other: ['Import {{count}} rates', '{{count}} रेट इंपोर्ट करें'],
} as const;

export const clr = {
  title: ['CLR constants', 'CLR का फॉर्मूला'],
  formula: ['CLR = 4 × (SNF − a × FAT − b)', 'CLR = 4 × (SNF − a × फैट − b)'],
  hint: [
    'Use the figures your union uses. Saved entries do not change.',
    'वही अंक लिखें जो आपका संघ लगाता है। सेव हुई एंट्री नहीं बदलेंगी।',
  ],
  fatFactor: ['a, for FAT', 'a, फैट के लिए'],
  constant: ['b, the constant', 'b, स्थिर अंक'],
  example: ['For FAT 4.0 and SNF 8.5', 'फैट 4.0 और SNF 8.5 पर'],
} as const;

export const reRate = {
  title: ['Re-rate entries', 'नया रेट लगाएं'],
  notice_one: [
    '{{count}} entry differs from the chart now in force.',
    '{{count}} एंट्री का रेट अभी लागू चार्ट से अलग है।',
  ],
  notice_other: [
    '{{count}} entries differ from the chart now in force.',
    '{{count}} एंट्री के रेट अभी लागू चार्ट से अलग हैं।',
  ],
  empty: ['Nothing to re-rate', 'किसी एंट्री का रेट नहीं बदलना'],
  old: ['Old amount', 'पुरानी राशि'],
  new: ['New amount', 'नई राशि'],
  difference: ['Difference', 'अंतर'],
  was: ['was {{amount}}', 'पहले {{amount}}'],
  typedRates: ['Typed rates, left alone', 'लिखे हुए रेट, नहीं बदलेंगे'],
  inFinalBills: ['In recent final bills, left alone', 'हाल के फाइनल बिलों में, नहीं बदलेंगी'],
  withoutRate: ['No rate in the chart, left alone', 'चार्ट में रेट नहीं, नहीं बदलेंगी'],
  apply_one: ['Re-rate {{count}} entry', '{{count}} एंट्री पर नया रेट लगाएं'],
  apply_other: ['Re-rate {{count}} entries', '{{count}} एंट्री पर नया रेट लगाएं'],
  done: ['The new rates are applied', 'नए रेट लग गए'],
} as const;
