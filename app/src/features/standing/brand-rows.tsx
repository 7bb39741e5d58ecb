import { formatDate, calendarDateOf } from '@leads/contract/dates/calendar';
import { standingLabels } from '@leads/contract/standing/labels';
import type { BrandStanding } from '@leads/contract/standing/standing';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/button';
import { plural } from '../../ui/format/count';
import { joinFacts } from '../../ui/format/line';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useToday } from '../../ui/today';
import { EvidenceSheet } from './evidence-sheet';
import { Naming, placeOf } from './naming';
import { OtherMakers } from './other-makers';
import { PageRow, Quote } from './page-row';
import { isAbsent, titleOf, type Verdict } from './verdict';

interface Props {
  projectId: string;
  verdict: Verdict;
}

/** A row for each brand. Competitors that the section leaves out share one, until it is opened. */
export function BrandRows({ projectId, verdict }: Props): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const absent = verdict.items.filter((item) => item.relation === 'competitor' && isAbsent(item));
  const folded = showsAll || absent.length < 2 ? [] : absent;
  const opened = verdict.items.find(({ brandId }) => brandId === openId);
  return (
    <>
      {verdict.items
        .filter((item) => !folded.includes(item))
        .map((item) => (
          <BrandRow key={item.brandId} item={item} onOpen={() => setOpenId(item.brandId)} />
        ))}
      <OtherMakers projectId={projectId} verdict={verdict} />
      {folded[0] && (
        <Row
          onPress={() => setShowsAll(true)}
          trailing={<Icon glyph={ChevronDown} size={16} color="quietInk" />}
        >
          <Text variant="detail" color="quietInk" numberOfLines={2}>
            {standingLabels[folded[0].standing]}: {folded.map(({ brand }) => brand).join(', ')}
          </Text>
        </Row>
      )}
      {opened && (
        <EvidenceSheet
          projectId={projectId}
          item={opened}
          where={titleOf(verdict)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}

function BrandRow({ item, onOpen }: { item: BrandStanding; onOpen: () => void }): ReactElement {
  const today = useToday();
  const { brand, standing, relation, evidence, correction, documentId, page } = item;
  const [deciding] = evidence;
  const start = documentId && page ? { documentId, page } : undefined;
  const otherPages = new Set(evidence.map((one) => `${one.documentId} ${one.page}`)).size - 1;
  return (
    <PageRow
      place={deciding ? placeOf(deciding) : start}
      statement={
        <Naming name={brand} standing={standing} relation={relation} evidence={evidence} />
      }
      action={
        <IconButton label={`Pages and corrections for ${brand}`} icon={Ellipsis} onPress={onOpen} />
      }
    >
      {correction && (
        <Text variant="detail">
          Corrected by {correction.by} on{' '}
          {formatDate(calendarDateOf(new Date(correction.at)), today)}. Read as “
          {standingLabels[correction.found]}”.
        </Text>
      )}
      {relation === 'ours' && standing === 'not_named' && !correction && (
        <Text variant="detail" color="quietInk">
          Nowhere in this section, which was read whole.
        </Text>
      )}
      {deciding && (
        <>
          <Quote text={deciding.quote} lines={3} />
          <Text variant="detail" color="quietInk" numberOfLines={1}>
            {joinFacts(
              deciding.documentTitle,
              otherPages > 0 && `Also on ${plural(otherPages, 'other page')}`,
            )}
          </Text>
        </>
      )}
    </PageRow>
  );
}
