import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useCompany } from '../../api/catalogue';
import { Screen } from '../../ui/screen';
import { CompanyDetails } from './company-details';

export function CompanyScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Company" documentTitle={useCompany(id).data?.name} parent="/search">
      <CompanyDetails id={id} />
    </Screen>
  );
}
