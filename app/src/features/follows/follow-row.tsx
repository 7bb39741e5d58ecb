import { nameOf } from '@leads/contract/catalogue/target';
import type { Follow } from '@leads/contract/follows/routes';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button';
import { size, space } from '../../ui/theme';
import { CompanyRow } from '../companies/company-row';
import { useOpensBeside } from '../navigation/beside-detail';
import { ProjectRow } from '../projects/project-row';

interface Props {
  follow: Follow;
  onUnfollow: () => void;
}

/** The button lies over the row, since a link may not hold one. */
export function FollowRow({ follow, onUnfollow }: Props): ReactElement {
  const { target } = follow;
  const row = { ...useOpensBeside()(follow), trailing: <View style={styles.room} /> };
  return (
    <View style={styles.follow}>
      {target.kind === 'project' ? (
        <ProjectRow project={target} {...row} />
      ) : (
        <CompanyRow company={target} {...row} />
      )}
      <IconButton
        label={`Unfollow ${nameOf(target)}`}
        icon={StarOff}
        onPress={onUnfollow}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  follow: { justifyContent: 'center' },
  room: { width: size.target - space.md },
  button: { position: 'absolute', right: -space.sm },
});
