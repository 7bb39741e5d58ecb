import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUser } from '../../api/session';
import { Columns } from '../../ui/columns';
import { Fact, Facts } from '../../ui/facts';
import { Page, Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { space } from '../../ui/theme';
import { PasswordSettings } from '../accounts/password-settings';
import { SignOutButton } from '../accounts/sign-out-button';
import { CacheSettings } from '../offline/cache-settings';
import { ProductsLink } from '../brands/products-link';
import { Preferences } from './preferences';

export function SettingsScreen(): ReactElement {
  const user = useUser();
  return (
    <Screen title="Settings">
      <Page wide>
        <Columns
          first={
            <>
              <ProductsLink />
              <Preferences />
            </>
          }
          second={
            <>
              <Section title="Account">
                <Facts>
                  <Fact label="Name" value={user.displayName} />
                  <Fact
                    label="Team"
                    value={user.teamName}
                    note={user.isAdmin ? 'Admin' : undefined}
                  />
                  <Fact label="E-mail" value={user.email} wide />
                </Facts>
                <PasswordSettings />
              </Section>
              <CacheSettings />
              <SignOutButton icon={LogOut} style={styles.signOut} />
            </>
          }
        />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ signOut: { alignSelf: 'flex-start', marginTop: space.xl } });
