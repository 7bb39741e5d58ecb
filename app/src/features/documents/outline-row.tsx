import type { ProjectDocument } from '@leads/contract/documents/document';
import { useRouter } from 'expo-router';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import { useState, type ReactElement } from 'react';
import { plural } from '../../ui/format/count';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { OutlineSheet } from './outline-sheet';
import { viewerHref, type ViewerBeside } from './place';

interface Props {
  document: ProjectDocument;
  beside: ViewerBeside | undefined;
}

/** Stands under a document in the list, and opens its outline. */
export function OutlineRow({ document, beside }: Props): ReactElement {
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);
  const { id: documentId, title, sectionCount } = document;
  const count = plural(sectionCount, 'section');

  function open(page: number): void {
    if (beside) beside.open({ documentId, page });
    else router.push(viewerHref({ documentId, page }));
  }

  return (
    <>
      <Row
        aria-label={`${count} of ${title}`}
        leading={<Icon glyph={TableOfContents} size={18} color="accent" />}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="label" color="accent">
          {count}
        </Text>
      </Row>
      {isOpen && (
        <OutlineSheet
          document={document}
          page={beside?.documentId === documentId ? beside.page : undefined}
          onJump={open}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
