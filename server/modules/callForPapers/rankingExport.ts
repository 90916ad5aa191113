import {DECISION_LABELS} from '../../../domain/callForPapers';
import type {CsvCell} from '../../http/download';
import type {RankingExportRow} from './decisionQueries';

const COLUMNS: Record<string, (row: RankingExportRow) => CsvCell> = {
  Rank: row => row.rank,
  Title: row => row.title,
  Author: row => row.authorName,
  Email: row => row.authorEmail,
  'Mean total': row => row.meanTotal,
  Reviews: row => row.reviewCount,
  Spread: row => row.spread,
  'Outdated reviews': row => row.staleReviewCount,
  Decision: row => DECISION_LABELS[row.decision ?? 'undecided'],
  'Decision sent': row => (row.decision === row.status ? 'Yes' : 'No'),
  Abstract: row => row.body,
  Comments: row => row.comments.join('\n\n'),
};

export function buildRankingCsvRows(rows: readonly RankingExportRow[]): CsvCell[][] {
  return [Object.keys(COLUMNS), ...rows.map(row => Object.values(COLUMNS).map(getCell => getCell(row)))];
}
