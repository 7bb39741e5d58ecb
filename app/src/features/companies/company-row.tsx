import type { CompanySummary } from '@leads/contract/catalogue/records';
import { tradeLabels } from '@leads/contract/catalogue/vocabulary';
import type { ReactElement } from 'react';
import { plural } from '../../ui/format/count';
import { joinFacts } from '../../ui/format/line';
import { formatTown } from '../../ui/format/place';
import { Row, type RowProps } from '../../ui/row';
import { Text } from '../../ui/text';
import { linkTo } from '../navigation/links';

interface Props extends RowProps {
  company: CompanySummary;
  /** Leads the last line: a distance. */
  note?: string;
}

export function CompanyRow({ company, note, ...row }: Props): ReactElement {
  const { activeProjectCount: active } = company;
  const last = joinFacts(note, formatTown(company));
  return (
    <Row href={linkTo('company', company.id)} trailing={null} {...row}>
      <Text variant="name" numberOfLines={2}>
        {company.name}
      </Text>
      <Text variant="detail">
        {joinFacts(tradeLabels[company.type], active > 0 && plural(active, 'active project'))}
      </Text>
      {!!last && (
        <Text variant="detail" color="quietInk" numberOfLines={1}>
          {last}
        </Text>
      )}
    </Row>
  );
}
