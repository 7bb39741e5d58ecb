import type { CompanyProfile, ProjectDetail } from '@leads/contract/catalogue/records';
import type { QueryClient } from '@tanstack/react-query';
import type { ContactDetail } from '../catalogue';

function contactsIn(record: ProjectDetail | CompanyProfile): ContactDetail[] {
  if ('contacts' in record) {
    return record.contacts.map((contact) => ({ ...contact, companyName: record.name }));
  }
  return record.participants.flatMap(({ contact, company }) =>
    contact ? { ...contact, companyName: company.name } : [],
  );
}

/** A contact as the newest saved project or company that lists them has it. */
export function savedContact(
  queryClient: QueryClient,
  id: string,
): { contact: ContactDetail; savedAt: number } | undefined {
  const records = ['projects', 'companies']
    .flatMap((resource) => queryClient.getQueryCache().findAll({ queryKey: [resource] }))
    .filter(({ queryKey, state }) => queryKey.length === 2 && state.data)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  for (const { state } of records) {
    const contacts = contactsIn(state.data as ProjectDetail | CompanyProfile);
    const contact = contacts.find((each) => each.id === id);
    if (contact) return { contact, savedAt: state.dataUpdatedAt };
  }
  return undefined;
}
