export const PLACEHOLDER_SAMPLE = 'The quick brown fox';

export const PARAGRAPH_SAMPLE =
  'Pack my box with five dozen liquor jugs. How vexingly quick daft zebras jump! The five boxing wizards ' +
  'jump quickly, while jackdaws love my big sphinx of quartz. A quick movement of the enemy will ' +
  'jeopardize six gunboats, so we promptly judged antique ivory buckles for the next prize.';

interface SampleEntry {
  label: string;
  text: string;
}

const section = (title: string, entries: Record<string, string>) => ({
  title,
  entries: Object.entries(entries).map(([label, text]): SampleEntry => ({ label, text })),
});

export const SAMPLE_SECTIONS = [
  section('Pangrams', {
    English: 'The quick brown fox jumps over the lazy dog',
    'English, short': 'Sphinx of black quartz, judge my vow',
    'English, a paragraph': PARAGRAPH_SAMPLE,
    French: 'Portez ce vieux whisky au juge blond qui fume',
    German: 'Victor jagt zwölf Boxkämpfer quer über den großen Sylter Deich',
    Spanish:
      'Benjamín pidió una bebida de kiwi y fresa; Noé, sin vergüenza, la más exquisita champaña del menú',
    Polish: 'Pchnąć w tę łódź jeża lub ośm skrzyń fig',
    Czech: 'Nechť již hříšné saxofony ďáblů rozezvučí síň úděsnými tóny waltzu, tanga a quickstepu',
    Turkish: 'Pijamalı hasta yağız şoföre çabucak güvendi',
    Russian: 'Съешь же ещё этих мягких французских булок, да выпей чаю',
    Greek: 'Ξεσκεπάζω την ψυχοφθόρα βδελυγμία',
    Hebrew: 'דג סקרן שט בים מאוכזב ולפתע מצא חברה',
    Arabic: 'نص حكيم له سر قاطع وذو شأن عظيم مكتوب على ثوب أخضر ومغلف بجلد أزرق',
    Japanese:
      'いろはにほへと ちりぬるを わかよたれそ つねならむ うゐのおくやま けふこえて あさきゆめみし ゑひもせす',
    Korean: '다람쥐 헌 쳇바퀴에 타고파',
  }),
  section('Hamburgefonstiv', {
    'Mixed case': 'Hamburgefonstiv',
    Capitals: 'HAMBURGEFONSTIV',
    Shorter: 'Handgloves',
    Spacing: 'nnonoo HHOHOO',
  }),
  section('Alphabets', {
    'Latin capitals': 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
    'Latin lowercase': 'abcdefghijklmnopqrstuvwxyz',
    Greek: 'ΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩ αβγδεζηθικλμνξοπρσςτυφχψω',
    Cyrillic: 'АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ абвгдеёжзийклмнопрстуфхцчшщъыьэюя',
    Devanagari: 'अआइईउऊऋएऐओऔ कखगघङ चछजझञ टठडढण तथदधन पफबभम यरलव शषसह',
    Thai: 'กขฃคฅฆงจฉชซฌญฎฏฐฑฒณดตถทธนบปผฝพฟภมยรลวศษสหฬอฮ',
  }),
  section('Numerals', {
    Figures: '0123456789',
    Prices: '$1,299.00 €47,50 £8.63 ¥5,000 ₹740',
    'Fractions and powers': '¼ ½ ¾ x² m³ 18° 96%',
    Arithmetic: '7 + 3 − 2 × 9 ÷ 6 ≠ 8 ± 0.5',
  }),
  section('Look-alikes', {
    'Strokes and rings': 'Il1| O0o rn m',
    'Letters and figures': 'B8 S5 Z2 G6 g9q',
    'Pairs that merge': 'cl d vv w nn m burn bum',
    Mirrors: 'bdpq nu 69',
  }),
  section('Accents', {
    'Western European': 'àáâãäå æ ç èéêë ìíîï ñ òóôõöø œ ß ùúûü ÿ',
    'Central European': 'ą ă ć č ď ę ě ł ń ň ő ř ś š ș ť ț ů ű ź ż ž',
    Capitals: 'ÀÅÇÉÊÏŁÑÖØŠÜŽ',
    Vietnamese: 'ắ ầ ẫ đ ệ ỉ ổ ợ ữ ỵ Ẫ Ệ Ữ',
  }),
  section('Punctuation', {
    Sentences: '. , : ; ! ? ¡ ¿ … - – —',
    Quotes: '“double” ‘single’ „low“ «angle» ‹single›',
    Code: '{ } [ ] ( ) < > / \\ | = != => _ ~ ^ `',
    Signs: '& @ # * § ¶ † ‡ • © ® ™',
  }),
];
