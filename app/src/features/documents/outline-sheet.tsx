import type { ProjectDocument } from '@leads/contract/documents/document';
import { namePageSpan } from '@leads/contract/documents/page-names';
import type { OutlineSection } from '@leads/contract/documents/routes';
import { substitutionLabels } from '@leads/contract/reading/labels';
import { formatSectionNumber } from '@leads/contract/reading/sections';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOutline } from '../../api/documents';
import { EmptyState } from '../../ui/empty-state';
import { joinFacts } from '../../ui/format/line';
import { QueryView } from '../../ui/query-view';
import { Row } from '../../ui/row';
import { SearchField } from '../../ui/search-field';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { byDivision, narrowOutline } from './outline';

/** A shorter outline is taken in at a glance. */
const SECTIONS_WORTH_A_FILTER = 8;

interface RowProps {
  section: OutlineSection;
  page: number | undefined;
  onPress: () => void;
}

function SectionRow({ section, page = 0, onPress }: RowProps): ReactElement {
  const { number, title, firstPage, lastPage, substitutions, manufacturers } = section;
  return (
    <Row
      onPress={onPress}
      selected={page >= firstPage && page <= lastPage}
      leading={
        <Text variant="label" style={styles.number}>
          {formatSectionNumber(number)}
        </Text>
      }
    >
      <Text variant="label">{title}</Text>
      <Text variant="detail" color="quietInk">
        {joinFacts(namePageSpan(firstPage, lastPage), substitutionLabels[substitutions])}
      </Text>
      {manufacturers.length > 0 && (
        <Text variant="detail" numberOfLines={2}>
          {manufacturers.join(' · ')}
        </Text>
      )}
    </Row>
  );
}

interface Props {
  document: ProjectDocument;
  /** The page that is open, whose section is marked. */
  page?: number;
  onJump: (page: number) => void;
  onClose: () => void;
}

/** A document's sections, each with who is named in it. */
export function OutlineSheet({ document, page, onJump, onClose }: Props): ReactElement {
  const outline = useOutline(document);
  const [filter, setFilter] = useState('');
  const isLong = document.sectionCount >= SECTIONS_WORTH_A_FILTER;

  function jumpTo({ firstPage }: OutlineSection): void {
    onClose();
    onJump(firstPage);
  }

  function list(sections: OutlineSection[]): ReactElement | ReactElement[] {
    if (sections.length === 0) {
      const message = 'Try part of a number, a word of a title or a manufacturer.';
      return <EmptyState icon={SearchX} title="No such section" message={message} />;
    }
    return byDivision(sections).map((division, index) => (
      <Section key={index} title={`Division ${division.number}`}>
        {division.sections.map((section, place) => (
          <SectionRow key={place} section={section} page={page} onPress={() => jumpTo(section)} />
        ))}
      </Section>
    ));
  }

  return (
    <Sheet title={`Sections of ${document.title}`} onClose={onClose} tall={isLong}>
      <View style={isLong && { paddingTop: space.md }}>
        {isLong && (
          <SearchField label="Number, title or maker" value={filter} onChangeText={setFilter} />
        )}
        <QueryView query={outline}>{(all) => list(narrowOutline(all, filter))}</QueryView>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 60, alignSelf: 'flex-start', fontVariant: ['tabular-nums'] },
});
