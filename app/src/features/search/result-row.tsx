import type { SearchItem } from '@leads/contract/search/routes';
import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useUser } from '../../api/session';
import { describeDistance } from '../../ui/format/place';
import { insteadOfLink } from '../../ui/instead-of-link';
import { CompanyRow } from '../companies/company-row';
import { ProjectRow } from '../projects/project-row';
import type { Column } from './columns';
import { EvidenceRow } from './evidence-row';
import { TableRow } from './result-table';

interface Props {
  item: SearchItem;
  /** None makes it a row of a list. */
  columns: Column[];
  phrase: string | undefined;
  /** On the desktop, where a result opens beside the list. */
  beside?: { openId: string | undefined; onOpen: (id: string) => void };
  onUse: () => void;
}

export function ResultRow({ item, columns, phrase, beside, onUse }: Props): ReactElement {
  const { units } = useUser();
  const evidence = item.kind === 'project' ? item.evidence : undefined;
  const row = {
    selected: item.id === beside?.openId,
    continues: !!evidence,
    onPress(event: GestureResponderEvent) {
      onUse();
      if (beside) insteadOfLink(() => beside.onOpen(item.id))(event);
    },
  };
  const meters = item.distanceMeters;
  const note = meters === null ? undefined : describeDistance(meters, item.precision, units);
  return (
    <>
      {columns.length > 0 ? (
        <TableRow item={item} columns={columns} distance={note} {...row} />
      ) : item.kind === 'project' ? (
        <ProjectRow project={item} note={note} {...row} />
      ) : (
        <CompanyRow company={item} note={note} {...row} />
      )}
      {evidence && <EvidenceRow evidence={evidence} phrase={phrase} onPress={onUse} />}
    </>
  );
}
