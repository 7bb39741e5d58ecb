import { formatSectionNumber } from '@leads/contract/reading/sections';
import type { ReactElement } from 'react';
import { plural } from '../../ui/format/count';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { Naming, placeOf } from './naming';
import { PageRow } from './page-row';
import type { Verdict } from './verdict';

const SHOWN = 2;

interface Props {
  projectId: string;
  verdict: Verdict;
}

/** Who else the section specifies, so that a team need not know its competitors in advance. */
export function OtherMakers({ projectId, verdict: { number, others } }: Props): ReactElement {
  return (
    <>
      {others.slice(0, SHOWN).map((maker) => {
        const [first] = maker;
        const { printed, standing } = first;
        return (
          <PageRow
            key={printed}
            place={placeOf(first)}
            statement={
              <Naming name={printed} standing={standing} relation={undefined} evidence={maker} />
            }
          />
        );
      })}
      {number && others.length > SHOWN && (
        <Row
          href={{
            pathname: '/projects/[id]/sections',
            params: { id: projectId, q: formatSectionNumber(number) },
          }}
        >
          <Text variant="detail" color="quietInk">
            {plural(others.length - SHOWN, 'other manufacturer')} in this section
          </Text>
        </Row>
      )}
    </>
  );
}
