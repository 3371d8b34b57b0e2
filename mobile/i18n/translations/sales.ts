export const sales = {
  new: ['New sale', 'नई बिक्री'],
  edit: ['Edit sale', 'बिक्री बदलें'],
  sale: ['Sale', 'बिक्री'],
  list: ['All sales', 'सारी बिक्री'],
  empty: ['No sales in this period', 'इन दिनों कोई बिक्री नहीं'],
  walkIn: ['Walk-in', 'काउंटर ग्राहक'],
  invoice: ['Invoice', 'इनवॉइस'],
  invoiceNumber: ['Invoice number', 'इनवॉइस नंबर'],
  deleteMessage: [
    'Stock and dues will be as if it had not happened.',
    'स्टॉक और बकाया पहले जैसे हो जाएंगे।',
  ],
  addLine: ['Add a product', 'उत्पाद जोड़ें'],
  removeLine: ['Remove {{name}}', '{{name}} हटाएं'],
  quantity: ['Quantity', 'मात्रा'],
  price: ['Price', 'दाम'],
  goesNegative: ['This takes the stock down to {{stock}}.', 'इससे स्टॉक {{stock}} रह जाएगा।'],
  stockAndMaking: ['Stock', 'स्टॉक'],
  doorstep: ['Customers and delivery', 'ग्राहक और डिलीवरी'],
} as const;

export const purchases = {
  title: ['Purchases', 'खरीद'],
  add: ['Add purchase', 'खरीद जोड़ें'],
  edit: ['Edit purchase', 'खरीद बदलें'],
  empty: ['Record your first purchase', 'अपनी पहली खरीद दर्ज करें'],
  noSupplier: ['No supplier', 'बिना सप्लायर'],
} as const;

export const products = {
  title: ['Products and stock', 'उत्पाद और स्टॉक'],
  product: ['Product', 'उत्पाद'],
  add: ['Add product', 'नया उत्पाद'],
  edit: ['Edit product', 'उत्पाद बदलें'],
  empty: ['Add your first product', 'अपना पहला उत्पाद जोड़ें'],
  emptyHint: [
    'Milk, curd, ghee or cattle feed: whatever you sell.',
    'दूध, दही, घी या पशु आहार: जो भी आप बेचते हैं।',
  ],
  unit: ['Unit', 'इकाई'],
  units: { L: ['L', 'ली'], kg: ['kg', 'किलो'], pc: ['pc', 'नग'] },
  stock: ['Stock', 'स्टॉक'],
  openingStock: ['Opening stock', 'शुरुआती स्टॉक'],
  inStock: ['in stock', 'स्टॉक में'],
  negative: ['Below zero', 'शून्य से कम'],
  count: ['Set stock after a count', 'गिनती के बाद स्टॉक लिखें'],
  activeHint: ['Turn off to leave it out of new records.', 'बंद करने पर यह नई एंट्री में नहीं दिखेगा।'],
  deleteMessage: [
    'If {{name}} has any history, it is kept and made inactive.',
    'अगर {{name}} का कोई पुराना हिसाब है, तो इसे हटाने की जगह बंद किया जाएगा।',
  ],
} as const;

export const processing = {
  title: ['Processing', 'प्रोसेसिंग'],
  add: ['Add batch', 'बैच जोड़ें'],
  edit: ['Edit batch', 'बैच बदलें'],
  empty: ['Turn milk into products', 'दूध से उत्पाद बनाएं'],
  emptyHint: ['What a batch makes is added to the stock.', 'बैच में जो बनता है, वह स्टॉक में जुड़ता है।'],
  milkIn: ['Litres of milk used', 'कितने लीटर दूध लगा'],
  ofMilk: ['of milk', 'दूध लगा'],
  deleteMessage: ['What it made is taken out of the stock.', 'इसमें जो बना था, वह स्टॉक से घट जाएगा।'],
} as const;

export const parties = {
  customer: {
    title: ['Customers', 'ग्राहक'],
    add: ['Add customer', 'ग्राहक जोड़ें'],
    edit: ['Edit customer', 'ग्राहक बदलें'],
    empty: ['Add your first customer', 'अपना पहला ग्राहक जोड़ें'],
    openingHint: ['What they already owe you.', 'जो उन पर पहले से बाकी है।'],
  },
  supplier: {
    title: ['Suppliers', 'सप्लायर'],
    add: ['Add supplier', 'सप्लायर जोड़ें'],
    edit: ['Edit supplier', 'सप्लायर बदलें'],
    empty: ['Add your first supplier', 'अपना पहला सप्लायर जोड़ें'],
    openingHint: ['What you already owe them.', 'जो आपको उन्हें पहले से देना है।'],
  },
} as const;

export const delivery = {
  routes: ['Routes', 'रूट'],
  route: ['Route', 'रूट'],
  noRoute: ['No route', 'कोई रूट नहीं'],
  addRoute: ['Add route', 'रूट जोड़ें'],
  editRoute: ['Edit route', 'रूट बदलें'],
  noRoutes: ['Add your first route', 'अपना पहला रूट जोड़ें'],
  routeHint: [
    'A route lists customers in the order you visit them.',
    'रूट में ग्राहक उसी क्रम में होते हैं जिसमें आप जाते हैं।',
  ],
  deleteRoute: ['Its customers stay, without a route.', 'इसके ग्राहक बिना रूट के बने रहेंगे।'],
  stops_one: ['{{count}} stop', '{{count}} घर'],
  stops_other: ['{{count}} stops', '{{count}} घर'],
  addStop: ['Add a stop', 'घर जोड़ें'],
  nowOn: ['Moves here from {{route}}', '{{route}} से हटकर यहां आएंगे'],
  moveUp: ['Move {{name}} earlier', '{{name}} को पहले करें'],
  subscriptions: ['Subscriptions', 'बंधी'],
  addSubscription: ['Add subscription', 'बंधी जोड़ें'],
  editSubscription: ['Edit subscription', 'बंधी बदलें'],
  noSubscriptions: ['Add your first subscription', 'अपनी पहली बंधी जोड़ें'],
  subscriptionHint: [
    'Subscriptions make the delivery list for each day.',
    'बंधी से हर दिन की डिलीवरी सूची बनती है।',
  ],
  deleteSubscription: [
    'Sales that were already recorded stay.',
    'जो बिक्री दर्ज हो चुकी है, वह बनी रहेगी।',
  ],
  frequency: ['How often', 'कब-कब'],
  frequencies: { daily: ['Daily', 'रोज़'], alternate: ['Alternate days', 'एक दिन छोड़कर'] },
  startDate: ['First day', 'पहला दिन'],
  paused: ['Paused', 'रुकी हुई'],
  list: ['Delivery list', 'डिलीवरी सूची'],
  empty: ['No deliveries on this day', 'इस दिन कोई डिलीवरी नहीं'],
  statuses: { recorded: ['Recorded', 'दर्ज'], skipped: ['Took nothing', 'नहीं लिया'] },
  record_one: ['Record {{count}} credit sale', '{{count}} उधार बिक्री दर्ज करें'],
  record_other: ['Record {{count}} credit sales', '{{count}} उधार बिक्री दर्ज करें'],
} as const;
