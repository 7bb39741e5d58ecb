import { formatDate } from '@leads/contract/dates/calendar';
import { substitutionLabels } from '@leads/contract/reading/labels';
import { formatSectionNumber } from '@leads/contract/reading/sections';
import type { Closing } from '@leads/contract/standing/standing';
import type { ReactElement } from 'react';
import { capitalised, joinFacts } from '../../ui/format/line';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useToday } from '../../ui/today';
import { PageRow, Quote } from './page-row';
import { arithmetic, history, keyWords, statusOf } from './requests';
import type { Verdict } from './verdict';

interface Props {
  verdict: Verdict;
  bidDate: string | null;
}

/** Whether a substitution may be asked for, and each rule on when. */
export function RequestRows({ verdict: { section, closings }, bidDate }: Props): ReactElement {
  const policy = section
    ? (substitutionLabels[section.substitutions] ?? 'Substitutions not stated in this section')
    : 'Substitution requests';
  const disagree = new Set(closings.map((rule) => arithmetic(rule, bidDate))).size > 1;
  const note =
    closings.length === 0
      ? 'No deadline for requests was found in the documents. Ask the architect.'
      : disagree && 'The documents give different deadlines. Work to the earliest.';
  return (
    <>
      <Row>
        <Text variant="name">{policy}</Text>
        {note && (
          <Text variant="detail" color="quietInk">
            {note}
          </Text>
        )}
      </Row>
      {closings.map((rule, index) => (
        <RuleRow key={index} rule={rule} bidDate={bidDate} isFirst={index === 0} />
      ))}
    </>
  );
}

interface RuleProps {
  rule: Closing;
  bidDate: string | null;
  isFirst: boolean;
}

function RuleRow({ rule, bidDate, isFirst }: RuleProps): ReactElement {
  const today = useToday();
  const { documentId, documentTitle, page, section, closesOn } = rule;
  const { color } = statusOf(rule, today);
  const sum = arithmetic(rule, bidDate);
  const moved = history(rule, bidDate, today);
  return (
    <PageRow
      place={{ documentId, page, query: keyWords(rule) }}
      statement={
        <Text variant="label" color={color}>
          {closesOn
            ? `${closesOn < today ? 'Closed' : 'Closes'} ${formatDate(closesOn)}`
            : `Closes ${sum}`}
        </Text>
      }
    >
      {closesOn && <Text variant="detail">{capitalised(sum)}</Text>}
      {moved && <Text variant="detail">{moved}</Text>}
      {isFirst && <Quote text={rule.quote} lines={4} />}
      <Text variant="detail" color="quietInk" numberOfLines={1}>
        {joinFacts(section && `Section ${formatSectionNumber(section)}`, documentTitle)}
      </Text>
    </PageRow>
  );
}
