import type { ReactElement } from 'react';
import { useCompany } from '../../api/catalogue';
import { Screen } from '../../ui/screen';
import { useRouteParams } from '../navigation/route-params';
import { CompanyDetails } from './company-details';

export function CompanyScreen(): ReactElement {
  const { id } = useRouteParams<{ id: string }>();
  return (
    <Screen title="Company" name={useCompany(id).data?.name} parent="/search">
      <CompanyDetails id={id} />
    </Screen>
  );
}
