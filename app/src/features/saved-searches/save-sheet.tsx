import { ALERT_NEEDS_PLACE_MESSAGE } from '@leads/contract/saved-searches/definition';
import { searchName, type SavedSearch } from '@leads/contract/saved-searches/routes';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorMessage } from '../../api/errors';
import { useDeleteSearch, useSaveSearch } from '../../api/saved-searches';
import { newId } from '../../platform/ids';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { Notice } from '../../ui/notice';
import { Question } from '../../ui/question';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { nouns } from '../search/search-state';
import { useDescription } from './definition';

const SUGGESTED_CHARACTERS = 50;

interface Props {
  /** One without an id is not saved yet. */
  entry: Pick<SavedSearch, 'search'> & Partial<SavedSearch>;
  onClose: () => void;
}

export function SaveSheet({ entry, onClose }: Props): ReactElement {
  const { search } = entry;
  const description = useDescription(search).whole;
  const canAlert = search.near !== 'me';
  const [id] = useState(() => entry.id ?? newId());
  const [name, setName] = useState(
    entry.name ?? [...description].slice(0, SUGGESTED_CHARACTERS).join(''),
  );
  const [alertsOn, setAlertsOn] = useState(entry.alertsOn ?? canAlert);
  const [isDeleting, setIsDeleting] = useState(false);
  const save = useSaveSearch();
  const remove = useDeleteSearch((error) => showToast(errorMessage(error)));
  const nameError = searchName.safeParse(name).error?.issues[0]?.message;

  function submit(): void {
    if (nameError) return;
    save.mutate({ id, name, search, alertsOn, count: entry.lastCount }, { onSuccess: onClose });
  }

  const footer = isDeleting ? (
    <Question
      text="Delete this saved search?"
      no="Keep"
      yes="Delete"
      onNo={() => setIsDeleting(false)}
      onYes={() => {
        remove(id);
        onClose();
      }}
    />
  ) : (
    <>
      {entry.id ? (
        <Button label="Delete" variant="plain" onPress={() => setIsDeleting(true)} />
      ) : (
        <Button label="Cancel" variant="plain" onPress={onClose} />
      )}
      <Button label="Save" variant="filled" busy={save.isPending} onPress={submit} />
    </>
  );
  return (
    <Sheet title={entry.id ? 'Saved search' : 'Save this search'} onClose={onClose} footer={footer}>
      <View style={styles.body}>
        <Text color="quietInk">{description}</Text>
        <TextField
          label="Name"
          value={name}
          onChangeText={setName}
          onSubmitEditing={submit}
          error={nameError}
        />
        {canAlert ? (
          <Checkbox
            label={`Alert me when new ${nouns[search.kind][1]} match`}
            checked={alertsOn}
            onChange={setAlertsOn}
          />
        ) : (
          <Notice message={`${ALERT_NEEDS_PLACE_MESSAGE}.`} />
        )}
        {save.error && <Notice tone="danger" message={errorMessage(save.error)} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { gap: space.md, paddingTop: space.lg } });
