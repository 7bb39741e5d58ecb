import type { Contact, ProjectSummary } from '@leads/contract/catalogue/records';
import { exportRoutes as routes } from '@leads/contract/exports/routes';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Download from 'lucide-react-native/icons/download';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import type { Search } from '../../api/search';
import { Action } from '../../ui/action-bar';
import { Button } from '../../ui/button';
import { HeaderButton } from '../../ui/header-button';
import { useToday } from '../../ui/today';
import { useDownload } from './use-download';

export function ExportResults({ search }: { search: Search | undefined }): ReactElement {
  const today = useToday();
  const title = `${search?.kind === 'company' ? 'Companies' : 'Projects'} ${today}`;
  const download = useDownload(routes.search, search && { body: search }, [title, 'csv']);
  return <HeaderButton label="Export CSV" icon={Download} {...download} />;
}

export function ExportFollows(): ReactElement {
  const today = useToday();
  const download = useDownload(routes.follows, {}, [`Following ${today}`, 'csv']);
  return <HeaderButton label="Export CSV" icon={Download} {...download} />;
}

export function CalendarAction({ project }: { project: ProjectSummary }): ReactElement | null {
  const { id, title, bidDate } = project;
  const download = useDownload(routes.bidDate, { params: { id } }, [`Bids due ${title}`, 'ics']);
  if (!bidDate) return null;
  return (
    <Action
      label="Calendar"
      aria-label="Add bid date to calendar"
      icon={CalendarPlus}
      {...download}
    />
  );
}

export function SaveContact({ contact: { id, name } }: { contact: Contact }): ReactElement {
  const download = useDownload(routes.contact, { params: { id } }, [name, 'vcf']);
  return <Button label="Save contact" icon={UserPlus} {...download} />;
}
