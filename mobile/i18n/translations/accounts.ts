export const accounts = {
  title: ['Accounts', 'हिसाब'],
  expenses: ['Expenses', 'खर्च'],
  addExpense: ['Add expense', 'खर्च जोड़ें'],
  editExpense: ['Edit expense', 'खर्च बदलें'],
  noExpenses: ['No expenses in this period', 'इन दिनों कोई खर्च नहीं'],
  deleteExpense: ['It will no longer count in the totals.', 'यह अब जोड़ में नहीं आएगा।'],
  category: ['Category', 'मद'],
  usualCategories: ['Usual categories', 'आम मद'],
  categories: {
    transport: ['Transport', 'भाड़ा'],
    power: ['Electricity', 'बिजली'],
    wages: ['Wages', 'मज़दूरी'],
    rent: ['Rent', 'किराया'],
  },
  dues: ['Party dues', 'बकाया'],
  noDues: ['Nothing is due', 'कोई बकाया नहीं'],
  noDuesHint: [
    'Credit sales and purchases appear here until they are paid.',
    'उधार की बिक्री और खरीद भुगतान होने तक यहां दिखती है।',
  ],
  owes: {
    customer: ['Customers owe you', 'ग्राहकों से लेना है'],
    supplier: ['You owe suppliers', 'सप्लायर को देना है'],
  },
  sendSms: ['Send SMS', 'SMS भेजें'],
  sms: {
    queued: ['SMS queued', 'SMS कतार में'],
    sent: ['SMS sent', 'SMS गया'],
    failed: ['SMS failed', 'SMS नहीं गया'],
  },
  noReminder: ['No reminder sent', 'कोई SMS नहीं भेजा'],
  upgradeForSms: ['SMS reminders need the Pro plan.', 'SMS के लिए प्रो प्लान चाहिए।'],
} as const;

export const reports = {
  title: ['Reports', 'रिपोर्ट'],
  sales: ['Sales report', 'बिक्री की रिपोर्ट'],
  collection: ['Collection summary', 'संग्रह की रिपोर्ट'],
  digital: ['Digital', 'डिजिटल'],
  empty: ['Nothing in this period', 'इन दिनों कुछ नहीं'],
  emptyHint: ['Choose another period.', 'दूसरी अवधि चुनें।'],
  by: { days: ['By day', 'दिन के हिसाब से'], milkmen: ['By milkman', 'किसान के हिसाब से'] },
  highest: ['Highest day: {{figure}}', 'सबसे ज़्यादा: {{figure}}'],
} as const;
