import type {ReactNode} from 'react';
import type {Abstract} from '../../../domain/api/callForPapers';
import {AppText} from '../../components/AppText';
import {Column} from '../../components/Layout';

export function AbstractText({
  title,
  body,
  children,
}: Pick<Abstract, 'title' | 'body'> & {children?: ReactNode}) {
  return (
    <Column>
      <AppText selectable role="heading" variant="title">
        {title}
      </AppText>
      {children}
      <AppText selectable>{body}</AppText>
    </Column>
  );
}
