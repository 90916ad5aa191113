import type {Lead} from '../../../domain/api/leads';
import {formatCsvTime, renderCsv, type CsvColumn} from '../../templates/csv';

export function renderLeadCsv(leads: readonly Lead[], timezone: string): string {
  const columns: CsvColumn<Lead>[] = [
    ['Name', lead => lead.name],
    ['Email', lead => lead.email],
    ['Note', lead => lead.note],
    ['Scanned by', lead => lead.repName],
    [`Scanned at (${timezone})`, lead => formatCsvTime(lead.createdAt, timezone)],
  ];
  return renderCsv(columns, leads);
}
