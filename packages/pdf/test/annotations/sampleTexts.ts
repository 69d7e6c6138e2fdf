/** One line in each script that typed text supports. */
export const SAMPLE_TEXTS = Object.entries({
  Latin: 'Zoë façade, Łódź, Ærø, İstanbul: official waffle',
  Greek: 'Καλημέρα κόσμε, ευχαριστώ πολύ',
  Cyrillic: 'Съешь ещё этих мягких булок, Україна',
  Vietnamese: 'Nguyễn Thị Phương đã ký hợp đồng',
  'simplified Chinese': '请在本合同的最后一页签名，并注明日期和身份证号码。',
  'traditional Chinese': '請在本合約的最後一頁簽名，並註明臺灣的聯絡電話。',
  Japanese: '山﨑さん、契約書の最後のページに署名してください。',
  Korean: '계약서 마지막 페이지에 서명해 주세요',
  Arabic: 'السلام عليكم ورحمة الله وبركاته',
  'Arabic with vowel marks': 'شُكْرًا جَزِيلًا مُحَمَّد'.normalize(),
  Persian: 'لطفا قرارداد را امضا کنید',
  Hebrew: 'נא לחתום בעמוד האחרון',
  'Hebrew with vowel marks': 'שָׁלוֹם עוֹלָם'.normalize(),
  Devanagari: 'कृपया अंतिम पृष्ठ पर हस्ताक्षर करें, श्री शर्मा',
  Thai: 'กรุณาลงชื่อที่หน้าสุดท้ายสำหรับผู้เช่าน้ำ',
  symbols: '“Total” – €1.234,50 £20 ¥300 ₹40 ₪5 ฿6 ₩7 it’s ½ ✓ ☐ →',
  'left-to-right scripts mixed': 'Invoice 42: Привет 你好 안녕 नमस्ते สวัสดี $9.99',
});

/** Readers insert their own spaces and line breaks where the direction changes. */
export const BIDIRECTIONAL_TEXTS = Object.entries({
  'English with Hebrew': 'Please pay דוד the sum of $25',
  'English with Arabic': 'Please pay محمد the sum of $25',
  'Hebrew with digits': 'חשבונית מספר 1234 שולמה',
  'Arabic with digits': 'المبلغ 250 دولار فقط',
  'Arabic with Latin': 'أرسل الملف PDF إلى المدير',
});

/** Removes the embedding marks that pdftotext puts around right-to-left text. */
export function cleanText(text: string) {
  return text
    .replace(/\p{Bidi_Control}/gu, '')
    .trim()
    .normalize();
}

export function removeWhitespace(text: string) {
  return cleanText(text).replace(/\s/g, '');
}
