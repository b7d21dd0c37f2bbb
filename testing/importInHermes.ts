import { previewImport } from '../documents/import/preview';
import { parseTable } from '../documents/import/table';

const table = parseTable(
  '\ufeffUhren\r\n\r\nName;Seriennummer;Beat rate;Kaufdatum;Preis;Notizen\r\n' +
    'Glashütte; "007";٢٨٬٨٠٠;24. März 2019;1.249,50 €;"eins\r\nzwei"\r\n;;4;;;\r\nTudor;007;;01/02/2019;;\r\n',
);
const answers = { dateOrder: 'dayFirst' };
previewImport(table, { answers, owned: [], thisYear: 2026, onProgress: async () => {} }).then(
  (preview) => console.log(JSON.stringify(preview)),
  (error) => console.log(JSON.stringify(String(error))),
);
