import {
  documentType,
  documentTypeLabels,
  type ProjectDocument,
} from '@leads/contract/documents/document';
import { formatDate } from '@leads/contract/dates/calendar';
import { Fragment, type ReactElement } from 'react';
import { useIsSaved } from '../../api/offline/hooks';
import { useIsOnline } from '../../api/online';
import { plural } from '../../ui/format/count';
import { joinFacts } from '../../ui/format/line';
import { formatSize } from '../../ui/format/size';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { OutlineRow } from './outline-row';
import { opens, type ViewerBeside } from './place';
import { searchCaveat } from './search-caveat';

const caveatColors = {
  queued: 'warning',
  failed: 'danger',
  partly_readable: 'quietInk',
  ready: 'quietInk',
} as const;

interface RowProps {
  document: ProjectDocument;
  beside: ViewerBeside | undefined;
}

export function DocumentRow({ document, beside }: RowProps): ReactElement {
  const { id, title, issuedAt, pageCount, sizeBytes, state } = document;
  const isSaved = useIsSaved(document);
  const isOnline = useIsOnline();
  const caveat = searchCaveat(document);
  return (
    <Row {...opens({ documentId: id }, beside)} selected={beside?.documentId === id}>
      <Text variant="name">{title}</Text>
      <Text variant="detail" color="quietInk">
        {joinFacts(
          formatDate(issuedAt),
          pageCount !== null && plural(pageCount, 'page'),
          formatSize(sizeBytes),
          isSaved ? 'Saved' : !isOnline && 'Not saved',
        )}
      </Text>
      {!!caveat && (
        <Text variant="detail" color={caveatColors[state]}>
          {caveat}
        </Text>
      )}
    </Row>
  );
}

interface Props {
  documents: ProjectDocument[];
  beside: ViewerBeside | undefined;
}

export function DocumentList({ documents, beside }: Props): ReactElement[] {
  return documentType.options.flatMap((type) => {
    const ofType = documents.filter((document) => document.type === type);
    if (ofType.length === 0) return [];
    return (
      <Section key={type} title={documentTypeLabels[type]}>
        {ofType.map((document) => (
          <Fragment key={document.id}>
            <DocumentRow document={document} beside={beside} />
            {document.sectionCount > 0 && <OutlineRow document={document} beside={beside} />}
          </Fragment>
        ))}
      </Section>
    );
  });
}
