import type { CompanyProfile, ProjectDetail } from '@leads/contract/catalogue/records';
import type { ReactElement } from 'react';
import { ActionBar } from '../../ui/action-bar';
import { BriefAction } from '../companies/brief-action';
import { CalendarAction } from '../exports/export-buttons';
import { FollowAction } from '../follows/follow-action';
import { NotesAction } from '../notes/notes-action';
import { ShareAction } from '../shares/share-action';

/** What can be done with a project or a company. Each child draws one `Action`. */
export function TargetActions({
  subject,
}: {
  subject: ProjectDetail | CompanyProfile;
}): ReactElement {
  return (
    <ActionBar>
      <FollowAction target={subject} />
      <ShareAction target={subject} />
      <NotesAction target={subject} />
      {subject.kind === 'project' && <CalendarAction project={subject} />}
      {subject.kind === 'company' && <BriefAction companyId={subject.id} />}
    </ActionBar>
  );
}
