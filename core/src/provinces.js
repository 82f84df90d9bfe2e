// Official English name, Thai name, then other spellings and places that tourists take for provinces.
const ROWS = [
  'Amnat Charoen|อำนาจเจริญ',
  'Ang Thong|อ่างทอง',
  'Bangkok|กรุงเทพมหานคร|Krung Thep|Krung Thep Maha Nakhon|Bangkok Metropolis|BKK|กรุงเทพ|กทม',
  'Bueng Kan|บึงกาฬ|Bung Kan',
  'Buri Ram|บุรีรัมย์',
  'Chachoengsao|ฉะเชิงเทรา',
  'Chai Nat|ชัยนาท',
  'Chaiyaphum|ชัยภูมิ',
  'Chanthaburi|จันทบุรี|Chantaburi',
  'Chiang Mai|เชียงใหม่|Chieng Mai',
  'Chiang Rai|เชียงราย|Golden Triangle',
  'Chon Buri|ชลบุรี|Cholburi|Pattaya|Jomtien|Si Racha|Sriracha|Bang Saen|Ko Lan|Koh Larn|พัทยา',
  'Chumphon|ชุมพร|Chumporn',
  'Kalasin|กาฬสินธุ์',
  'Kamphaeng Phet|กำแพงเพชร',
  'Kanchanaburi|กาญจนบุรี|River Kwai',
  'Khon Kaen|ขอนแก่น',
  'Krabi|กระบี่|Ao Nang|Railay|Phi Phi|Ko Phi Phi|Lanta|Ko Lanta',
  'Lampang|ลำปาง',
  'Lamphun|ลำพูน',
  'Loei|เลย|Chiang Khan',
  'Lop Buri|ลพบุรี|Loburi',
  'Mae Hong Son|แม่ฮ่องสอน|Pai',
  'Maha Sarakham|มหาสารคาม',
  'Mukdahan|มุกดาหาร',
  'Nakhon Nayok|นครนายก',
  'Nakhon Pathom|นครปฐม',
  'Nakhon Phanom|นครพนม',
  'Nakhon Ratchasima|นครราชสีมา|Korat|Khorat|Khao Yai|Pak Chong|โคราช',
  'Nakhon Sawan|นครสวรรค์',
  'Nakhon Si Thammarat|นครศรีธรรมราช|Nakhon Sri Thammarat|Khanom',
  'Nan|น่าน',
  'Narathiwat|นราธิวาส',
  'Nong Bua Lam Phu|หนองบัวลำภู',
  'Nong Khai|หนองคาย',
  'Nonthaburi|นนทบุรี',
  'Pathum Thani|ปทุมธานี|Rangsit',
  'Pattani|ปัตตานี',
  'Phangnga|พังงา|Khao Lak|Ko Yao|Ko Yao Noi|Ko Yao Yai',
  'Phatthalung|พัทลุง|Phattalung',
  'Phayao|พะเยา',
  'Phetchabun|เพชรบูรณ์|Petchabun|Khao Kho',
  'Phetchaburi|เพชรบุรี|Petchaburi|Cha-am',
  'Phichit|พิจิตร',
  'Phitsanulok|พิษณุโลก',
  'Phra Nakhon Si Ayutthaya|พระนครศรีอยุธยา|Ayutthaya|Ayuthaya|Ayudhya|อยุธยา',
  'Phrae|แพร่',
  'Phuket|ภูเก็ต|Patong|Karon|Kata|Kamala|Rawai|Bang Tao',
  'Prachin Buri|ปราจีนบุรี',
  'Prachuap Khiri Khan|ประจวบคีรีขันธ์|Prachuab Khiri Khan|Hua Hin|Pran Buri|หัวหิน',
  'Ranong|ระนอง|Ko Phayam',
  'Ratchaburi|ราชบุรี|Damnoen Saduak',
  'Rayong|ระยอง|Ko Samet|Ko Samed',
  'Roi Et|ร้อยเอ็ด',
  'Sa Kaeo|สระแก้ว|Sa Kaew|Aranyaprathet',
  'Sakon Nakhon|สกลนคร',
  'Samut Prakan|สมุทรปราการ|Samut Prakarn|Suvarnabhumi',
  'Samut Sakhon|สมุทรสาคร',
  'Samut Songkhram|สมุทรสงคราม|Amphawa',
  'Saraburi|สระบุรี',
  'Satun|สตูล|Lipe|Ko Lipe',
  'Si Sa Ket|ศรีสะเกษ|Sri Saket',
  'Sing Buri|สิงห์บุรี',
  'Songkhla|สงขลา|Songkla|Hat Yai|Haad Yai|หาดใหญ่',
  'Sukhothai|สุโขทัย',
  'Suphan Buri|สุพรรณบุรี',
  'Surat Thani|สุราษฎร์ธานี|Samui|Ko Samui|Phangan|Ko Phangan|Ko Tao|Khao Sok|เกาะสมุย',
  'Surin|สุรินทร์',
  'Tak|ตาก|Mae Sot',
  'Trang|ตรัง|Ko Muk|Ko Mook|Ko Kradan',
  'Trat|ตราด|Trad|Ko Chang|Ko Kut|Ko Kood|Ko Mak',
  'Ubon Ratchathani|อุบลราชธานี|Ubon',
  'Udon Thani|อุดรธานี|Udon',
  'Uthai Thani|อุทัยธานี',
  'Uttaradit|อุตรดิตถ์',
  'Yala|ยะลา|Betong',
  'Yasothon|ยโสธร',
];

export const PROVINCES = ROWS.map((row) => {
  const [name, thai, ...aliases] = row.split('|');
  return { name, thai, aliases };
});

const toKey = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/province|chang ?wat|จังหวัด|^\s*จ\./g, '')
    .replace(/[^a-z0-9ก-ฮะ-๎]/g, '')
    .replace(/^koh/, 'ko');

const NAME_BY_KEY = new Map(
  PROVINCES.flatMap(({ name, thai, aliases }) =>
    [name, thai, ...aliases].map((text) => [toKey(text), name]),
  ),
);

/** The official name for any known spelling of a province, or undefined. */
export const findProvince = (text) =>
  typeof text === 'string' ? NAME_BY_KEY.get(toKey(text)) : undefined;
