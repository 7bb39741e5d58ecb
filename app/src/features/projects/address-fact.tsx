import type { CompanySummary, ProjectSummary } from '@leads/contract/catalogue/records';
import type { Precision } from '@leads/contract/geography/distance';
import type { ReactElement } from 'react';
import { Fact } from '../../ui/facts';
import { formatAddress } from '../../ui/format/place';

const notes: Record<Precision, string | undefined> = {
  exact: undefined,
  street: 'Approximate location, by street',
  postal: 'Approximate location, by ZIP code',
  town: 'Approximate location, by town',
};

export function approximationOf({
  precision,
}: {
  precision: Precision | null;
}): string | undefined {
  return precision ? notes[precision] : undefined;
}

export function AddressFact({ of }: { of: ProjectSummary | CompanySummary }): ReactElement {
  return <Fact label="Address" value={formatAddress(of)} note={approximationOf(of)} wide />;
}
