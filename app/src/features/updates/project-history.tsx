import { useState, type ReactElement } from 'react';
import { useProjectHistory } from '../../api/updates';
import { Blank } from '../../ui/blank';
import { Button } from '../../ui/button';
import { capitalised } from '../../ui/format/line';
import { formatRelativeInstant } from '../../ui/format/time';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { useToday } from '../../ui/today';
import { UpdateLine } from './update-line';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_PRESS = 25;

export function ProjectHistory({ id }: { id: string }): ReactElement {
  const today = useToday();
  const history = useProjectHistory(id);
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const { data: updates = [], hasNextPage } = history;

  function showMore(): void {
    const next = Math.min(limit, updates.length) + SHOWN_PER_PRESS;
    setLimit(next);
    if (hasNextPage && updates.length < next) void history.fetchNextPage();
  }

  return (
    <Section title="History">
      {history.isPending && <Skeleton rows={1} />}
      {history.isLoadingError && (
        <Row
          trailing={<Button label="Retry" variant="plain" onPress={() => void history.refetch()} />}
        >
          <Text color="quietInk">The history did not load.</Text>
        </Row>
      )}
      {history.data?.length === 0 && <Blank message="No changes since it was first listed." />}
      {updates.slice(0, limit).map((update) => (
        <Row
          key={update.id}
          trailing={
            <Text variant="detail" color="quietInk">
              {capitalised(formatRelativeInstant(update.createdAt, today))}
            </Text>
          }
        >
          <UpdateLine update={update} />
        </Row>
      ))}
      {(updates.length > limit || hasNextPage) && (
        <Button
          label="Show earlier"
          variant="plain"
          busy={history.isFetchingNextPage}
          onPress={showMore}
        />
      )}
    </Section>
  );
}
