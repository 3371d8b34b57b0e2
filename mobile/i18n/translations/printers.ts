export const printers = {
  title: ['Printers', 'प्रिंटर'],
  empty: ['Add a thermal printer', 'थर्मल प्रिंटर जोड़ें'],
  emptyHint: [
    "Until then, slips go to the phone's own print dialog.",
    'तब तक पर्चियां फोन के अपने प्रिंट से छपेंगी।',
  ],
  browser: ["This browser's print is used", 'इस ब्राउज़र का प्रिंट इस्तेमाल होगा'],
  browserHint: [
    'Bluetooth and Wi-Fi thermal printers work from the phone app.',
    'ब्लूटूथ और वाई-फाई थर्मल प्रिंटर फोन ऐप से चलते हैं।',
  ],
  kinds: {
    bluetooth: ['Bluetooth printer', 'ब्लूटूथ प्रिंटर'],
    network: ['Wi-Fi or LAN printer', 'वाई-फाई या LAN प्रिंटर'],
  },
  scan: ['Scan Bluetooth', 'ब्लूटूथ प्रिंटर खोजें'],
  addNetwork: ['Type an IP address', 'IP पता लिखें'],
  address: ['IP address and port', 'IP पता और पोर्ट'],
  addressHint: [
    "Like 192.168.1.50:9100. It is on the printer's self-test page.",
    'जैसे 192.168.1.50:9100। यह प्रिंटर के सेल्फ-टेस्ट पेज पर लिखा होता है।',
  ],
  paired: ['Paired devices', 'जुड़े हुए डिवाइस'],
  nonePaired: [
    "Turn Bluetooth on, and pair the printer in the phone's settings first.",
    'ब्लूटूथ चालू करें और पहले फोन की सेटिंग में प्रिंटर पेयर करें।',
  ],
  permissionTitle: ['Allow Bluetooth', 'ब्लूटूथ की अनुमति दें'],
  permissionReason: [
    'The phone will ask about nearby devices. Dohani uses this only to reach your printer.',
    'फोन आस-पास के डिवाइस की अनुमति मांगेगा। दोहनी इससे सिर्फ आपके प्रिंटर से जुड़ती है।',
  ],
  grantInSettings: [
    'Bluetooth is not allowed. Grant it in settings.',
    'ब्लूटूथ की अनुमति नहीं है। सेटिंग में अनुमति दें।',
  ],
  paper: ['Paper width', 'कागज़ की चौड़ाई'],
  mm: ['{{mm}} mm', '{{mm}} मिमी'],
  everySlip: ['Print a slip after every save', 'हर एंट्री के बाद पर्ची छापें'],
  printTest: ['Print a test page', 'टेस्ट पेज छापें'],
  testPage: ['Test page', 'टेस्ट पेज'],
  forgetMessage: ['This phone will stop using the printer.', 'यह फोन इस प्रिंटर से छापना बंद कर देगा।'],
  notFound: [
    'Printer not found. Tap to share a PDF instead.',
    'प्रिंटर नहीं मिला। PDF भेजने के लिए दबाएं।',
  ],
  slip: ['Milk slip', 'दूध की पर्ची'],
  printSlip: ['Print slip', 'पर्ची छापें'],
  print: ['Print', 'छापें'],
  sharePdf: ['Share PDF', 'PDF भेजें'],
} as const;
