import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Action } from '../../ui/action-bar';
import { linkTo } from '../navigation/links';

export function BriefAction({ companyId }: { companyId: string }): ReactElement {
  return <Action label="Brief" icon={FileText} href={linkTo('brief', companyId)} />;
}
