import { foldText } from '../../utils/foldText';

/** Each column's other headings, without case, accents or spaces. Its own name comes before them all. */
const OTHER_HEADINGS = {
  name: ['watchname', 'watch', 'nickname', 'uhr', 'bezeichnung', 'الاسم'],
  brand: ['make', 'maker', 'manufacturer', 'marke', 'hersteller', 'العلامةالتجارية', 'الماركة'],
  model: ['modelname', 'modell', 'الطراز'],
  reference: ['ref', 'referencenumber', 'referenceno', 'refno', 'referenz', 'referenznummer', 'الرقمالمرجعي'],
  serial: ['serialnumber', 'serialno', 'sn', 'seriennummer', 'الرقمالتسلسلي'],
  movement: ['calibre', 'caliber', 'werk', 'uhrwerk', 'kaliber', 'اليةالحركة', 'الحركة'],
  beatRateBph: ['beatrate', 'nominalbeatrate', 'bph', 'vph', 'schlagzahl', 'ترددالنبضات'],
  liftAngleDeg: ['liftangle', 'hebewinkel', 'hebungswinkel', 'زاويةالرفع'],
  purchaseDate: ['purchased', 'datepurchased', 'dateofpurchase', 'bought', 'kaufdatum', 'تاريخالشراء'],
  price: ['purchaseprice', 'pricepaid', 'cost', 'preis', 'kaufpreis', 'السعر'],
  currency: ['wahrung', 'العملة'],
  notes: ['note', 'comments', 'comment', 'remarks', 'notizen', 'bemerkungen', 'ملاحظات', 'الملاحظات'],
  id: [],
  createdAt: [],
} satisfies Record<string, string[]>;

/** The rest of a watch's fields, which the app keeps for itself. */
const DERIVED = ['updatedat', 'lastmeasuredat', 'photoids'];

export type Column = keyof typeof OTHER_HEADINGS;
export type Cells = Partial<Record<Column, string>>;

const COLUMNS = Object.keys(OTHER_HEADINGS) as Column[];
const UNIT = /[([]([^()[\]]*)[)\]]/;

const toKey = (heading: string) => foldText(heading.replace(UNIT, '')).replace(/[\s_.:#*/-]/g, '');

export interface Header {
  headings: string[];
  /** Where each known column is. */
  places: [Column, number][];
  /** The headings of the columns that are not read. */
  ignored: string[];
  /** A heading that stands twice, so that it is unclear which column to read. */
  repeated?: string;
  /** The `EUR` of `Price (EUR)`. */
  priceUnit?: string;
}

export function readHeader(headings: string[]): Header {
  const keys = headings.map(toKey);
  const places = COLUMNS.flatMap((column): Header['places'] => {
    const key = [column.toLowerCase(), ...OTHER_HEADINGS[column]].find((known) => keys.includes(known));
    return key === undefined ? [] : [[column, keys.indexOf(key)]];
  });
  const read = places.map(([, place]) => place);
  const [, price = -1] = places.find(([column]) => column === 'price') ?? [];
  return {
    headings,
    places,
    ignored: headings.filter(
      (heading, place) => heading !== '' && !read.includes(place) && !DERIVED.includes(toKey(heading)),
    ),
    repeated: headings.find(
      (heading, place) => read.includes(place) && keys.lastIndexOf(toKey(heading)) > place,
    ),
    priceUnit: UNIT.exec(headings[price] ?? '')?.[1],
  };
}

export const hasColumn = ({ places }: Header, wanted: Column): boolean =>
  places.some(([column]) => column === wanted);
