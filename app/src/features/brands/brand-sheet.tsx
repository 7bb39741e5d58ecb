import type { Brand } from '@leads/contract/brands/routes';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRemoveBrand, useSaveBrand, type BrandDraft } from '../../api/brands';
import { errorMessage } from '../../api/errors';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Question } from '../../ui/question';
import { Segmented } from '../../ui/segmented';
import { Sheet } from '../../ui/sheet';
import { space } from '../../ui/theme';
import { NameField, SectionsField } from './brand-fields';
import { allOf, problemsOf } from './draft';
import { EntriesField } from './entries-field';

const relations = [
  { value: 'ours', label: 'We sell it' },
  { value: 'competitor', label: 'A competitor' },
] as const;

interface Props {
  brand: BrandDraft;
  listed: Brand[];
  onClose: () => void;
}

export function BrandSheet({ brand, listed, onClose }: Props): ReactElement {
  const { id } = brand;
  const [name, setName] = useState(brand.name);
  const [relation, setRelation] = useState(brand.relation);
  const [sections, setSections] = useState({ taken: brand.sections, typed: '' });
  const [aliases, setAliases] = useState({ taken: brand.aliases, typed: '' });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [asking, setAsking] = useState<'remove' | 'discard'>();
  const save = useSaveBrand();
  const remove = useRemoveBrand();
  const failure = save.error ?? remove.error;
  const draft = {
    ...brand,
    name: name.trim(),
    relation,
    sections: allOf(sections),
    aliases: allOf(aliases),
  };
  const problems = problemsOf(draft, listed);
  const errors = wasSubmitted && !save.isPending ? problems : {};

  function submit(): void {
    setWasSubmitted(true);
    if (Object.keys(problems).length === 0) save.mutate(draft, { onSuccess: onClose });
  }

  function close(): void {
    if (JSON.stringify(draft) === JSON.stringify(brand)) onClose();
    else setAsking('discard');
  }

  const keep = (): void => setAsking(undefined);
  const footer =
    asking === 'discard' ? (
      <Question text="Discard your changes?" no="Keep" yes="Discard" onNo={keep} onYes={onClose} />
    ) : asking === 'remove' && id ? (
      <Question
        text={`Remove ${brand.name} and its corrections for the whole team?`}
        no="Keep"
        yes="Remove"
        onNo={keep}
        onYes={() => remove.mutate(id, { onSuccess: onClose })}
      />
    ) : (
      <>
        {id ? (
          <Button label="Remove" variant="plain" onPress={() => setAsking('remove')} />
        ) : (
          <Button label="Cancel" variant="plain" onPress={close} />
        )}
        <Button label="Save" variant="filled" busy={save.isPending} onPress={submit} />
      </>
    );
  const newTitle = relation === 'ours' ? 'Add a brand' : 'Add a competitor';
  return (
    <Sheet title={id ? brand.name : newTitle} onClose={close} footer={footer} tall>
      <View style={styles.body}>
        {failure && <Notice tone="danger" message={errorMessage(failure)} />}
        {!!id && (
          <Segmented label="Relation" options={relations} value={relation} onChange={setRelation} />
        )}
        <NameField isNew={!id} value={name} error={errors.name} onChange={setName} />
        <SectionsField
          brand={draft}
          value={sections}
          error={errors.sections}
          onChange={setSections}
        />
        <EntriesField
          label="Other names"
          noun="name"
          placeholder="A former name or a product line"
          value={aliases}
          error={errors.aliases}
          onChange={setAliases}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { gap: space.lg, paddingTop: space.lg } });
