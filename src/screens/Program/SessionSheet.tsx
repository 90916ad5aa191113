import {Fragment, type ReactNode} from 'react';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {formatTimeAndRoom} from '../../../domain/program/sessionText';
import {AppText} from '../../components/AppText';
import {ItemList} from '../../components/ItemList';
import {Column} from '../../components/Layout';
import {Sheet} from '../../components/Sheet';
import {ProgramContext, useProgramContext} from './programContext';
import {SchedulableSessionCard} from './SchedulableSessionCard';

const MAX_UNVIRTUALIZED_ROWS = 8;

interface SessionSheetProps {
  title: string;
  /** A string is a heading. */
  rows: readonly (IndexedSession | string)[];
  formatDetails?(session: IndexedSession): string;
  footer?: ReactNode;
  onClose(): void;
}

/** A sheet of sessions that closes when one is opened or added, since what follows would lie under it. */
export function SessionSheet({rows, formatDetails = formatTimeAndRoom, ...sheetProps}: SessionSheetProps) {
  const context = useProgramContext();
  const closeBefore = (action: (session: IndexedSession) => void) => (session: IndexedSession) => {
    sheetProps.onClose();
    action(session);
  };
  const renderRow = (row: IndexedSession | string) =>
    typeof row === 'string' ? (
      <AppText role="heading" variant="labelBold" color="textMuted">
        {row}
      </AppText>
    ) : (
      <SchedulableSessionCard session={row} details={formatDetails(row)} />
    );
  const isLong = rows.length > MAX_UNVIRTUALIZED_ROWS;
  return (
    <ProgramContext
      value={{
        ...context,
        openSession: closeBefore(context.openSession),
        addToSchedule: closeBefore(context.addToSchedule),
      }}>
      <Sheet {...sheetProps} layout={isLong ? 'fill' : 'scroll'}>
        {isLong ? (
          <ItemList data={rows} getItemType={row => typeof row} renderItem={({item}) => renderRow(item)} />
        ) : (
          <Column gap="xs">
            {rows.map((row, rowIndex) => (
              <Fragment key={rowIndex}>{renderRow(row)}</Fragment>
            ))}
          </Column>
        )}
      </Sheet>
    </ProgramContext>
  );
}
