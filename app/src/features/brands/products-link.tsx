import type { ReactElement } from 'react';
import { useBrands } from '../../api/brands';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function ProductsLink(): ReactElement {
  const ours = useBrands().data?.items.filter(({ relation }) => relation === 'ours') ?? [];
  return (
    <Section title="What you sell">
      <Row href="/products">
        <Text variant="label">Our products</Text>
        <Text variant="detail" color="quietInk" numberOfLines={1}>
          {ours.map(({ name }) => name).join(', ') || 'Your brands, sections and competitors'}
        </Text>
      </Row>
    </Section>
  );
}
