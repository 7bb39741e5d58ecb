import { formatMoney } from '@leads/contract/catalogue/money';
import type { CompanyProfile } from '@leads/contract/catalogue/records';
import type { ReactElement } from 'react';
import { Fact, Facts } from '../../ui/facts';
import { plural } from '../../ui/format/count';
import { Section } from '../../ui/section';

function basis(projects: number | null): string | undefined {
  return projects ? `From ${plural(projects, 'project')}` : undefined;
}

interface ListProps {
  label: string;
  list: CompanyProfile['specifiedProducts'];
}

function ListFact({ label, list: { values, basedOnProjects } }: ListProps): ReactElement {
  const note = values.length > 0 ? basis(basedOnProjects) : undefined;
  return <Fact label={label} value={values.join(' · ')} note={note} wide />;
}

export function Strategy({ company }: { company: CompanyProfile }): ReactElement {
  const { averageProjectValues: averages } = company;
  return (
    <Section title="Strategy">
      <Facts>
        {averages.length === 0 && <Fact label="Average project value" value={null} />}
        {averages.map(({ amount, currency, basedOnProjects }) => (
          <Fact
            key={currency}
            label="Average project value"
            value={formatMoney(amount, currency)}
            note={basis(basedOnProjects)}
            figure
          />
        ))}
        <ListFact label="Preferred building types" list={company.preferredBuildingTypes} />
        <ListFact label="Products specified before" list={company.specifiedProducts} />
      </Facts>
    </Section>
  );
}
