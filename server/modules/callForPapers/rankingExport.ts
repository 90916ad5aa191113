import {DECISION_LABELS} from '../../../domain/callForPapers';
import {renderCsv, type CsvColumn} from '../../templates/csv';
import type {RankingExportRow} from './decisionQueries';

const COLUMNS: CsvColumn<RankingExportRow>[] = [
  ['Rank', row => row.rank],
  ['Title', row => row.title],
  ['Author', row => row.authorName],
  ['Email', row => row.authorEmail],
  ['Mean total', row => row.meanTotal],
  ['Reviews', row => row.reviewCount],
  ['Spread', row => row.spread],
  ['Outdated reviews', row => row.staleReviewCount],
  ['Decision', row => DECISION_LABELS[row.decision ?? 'undecided']],
  ['Decision sent', row => (row.decision === row.status ? 'Yes' : 'No')],
  ['Abstract', row => row.body],
  ['Comments', row => row.comments.join('\n\n')],
];

export function renderRankingCsv(rows: readonly RankingExportRow[]): string {
  return renderCsv(COLUMNS, rows);
}
