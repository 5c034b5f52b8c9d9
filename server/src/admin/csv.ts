import {pipeline, Readable} from 'node:stream';
import type {Localised} from '@village-walk/core';
import {stringify} from 'csv-stringify';
import type {FastifyReply} from 'fastify';
import {languageOf} from '../http/language';

const NUMBER_OR_DATE = /^(?=.*\d)[\d\s.,:/%()¥$eE年月日時分-]+$/;

/** Keeps a spreadsheet from turning a name like 007 or 1-2 into 7 or a date. */
export const asText = (name: string): string =>
  NUMBER_OR_DATE.test(name.normalize('NFKC')) ? `'${name}` : name;

/** Streams a download. `columns` maps the rows' keys to their headings. */
export function sendCsv(
  reply: FastifyReply,
  name: string,
  columns: Record<string, Localised>,
  rows: AsyncIterable<object>,
) {
  const language = languageOf(reply.request);
  const csv = stringify({
    // Without the mark, Japanese Excel reads the file as Shift_JIS.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    header: true,
    columns: Object.entries(columns).map(([key, heading]) => ({
      key,
      header: heading[language],
    })),
  });
  // A failure destroys `csv`, upon which Fastify logs it and breaks off the reply.
  pipeline(Readable.from(rows), csv, () => {});
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`)
    .send(csv);
}
