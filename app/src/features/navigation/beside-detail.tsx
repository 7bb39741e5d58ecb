import { target, type Target } from '@leads/contract/catalogue/target';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { insteadOfLink } from '../../ui/instead-of-link';
import { useIsDesktop } from '../../ui/layout';
import type { RowProps } from '../../ui/row';
import { size } from '../../ui/theme';
import { DetailPane } from '../search/detail-pane';
import { useRouteParams, useSetRouteParams } from './route-params';

const LIST_WIDTH = 420;

/** What is open beside the list lives in the URL. */
function useOpened(): [Target | undefined, (next?: Target) => void] {
  const { kind, open } = useRouteParams<{ kind?: string; open?: string }>();
  const setParams = useSetRouteParams();
  const opened = target.safeParse({ targetType: kind, targetId: open }).data;
  return [
    useIsDesktop() ? opened : undefined,
    (next) => setParams({ kind: next?.targetType, open: next?.targetId }),
  ];
}

/** Props that make a row open its target in `BesideDetail`. On a phone it stays a plain link. */
export function useOpensBeside(): (target: Target) => RowProps {
  const [opened, open] = useOpened();
  const isDesktop = useIsDesktop();
  return (target) => ({
    selected: target.targetType === opened?.targetType && target.targetId === opened.targetId,
    onPress: isDesktop ? insteadOfLink(() => open(target)) : undefined,
  });
}

interface Props {
  /** Stands beside the list while nothing is chosen. */
  otherwise?: ReactNode;
  children: ReactNode;
}

/** A list's screen, and on the desktop the project or company that was chosen from it. */
export function BesideDetail({ otherwise, children }: Props): ReactElement {
  const [opened, open] = useOpened();
  const room = useWindowDimensions().width - size.sidebar;
  return (
    <View style={styles.split}>
      {children}
      {opened ? (
        <DetailPane
          kind={opened.targetType}
          id={opened.targetId}
          width={Math.max(room - LIST_WIDTH, room / 2)}
          onClose={() => open()}
        />
      ) : (
        otherwise
      )}
    </View>
  );
}

const styles = StyleSheet.create({ split: { flex: 1, flexDirection: 'row' } });
